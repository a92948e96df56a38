import type { ReactNode } from 'react';

import { DetailHeader } from '@/components/detail/DetailHeader';
import { DetailLayout } from '@/components/detail/DetailLayout';
import { FactList } from '@/components/detail/FactList';
import { LinkSection } from '@/components/detail/LinkSection';
import { Prose } from '@/components/detail/Prose';
import { TagLinks } from '@/components/detail/TagLinks';
import { JournalSection } from '@/components/journal/JournalSection';
import { useLocalization } from '@/hooks/useLocalization';
import { useRecordDetail, type RecordDetail } from '@/hooks/useRecordDetail';
import { readCastleLinks, type CastleLinks } from '@/lib/database/queries/castleLinks';
import { isCastleVisited } from '@/lib/domain/castleProgress';
import { formatCoordinates } from '@/lib/domain/coordinates';
import { formatYearRange } from '@/lib/domain/formatHistDate';
import { sortLords } from '@/lib/domain/records/castle';
import { describeRecord } from '@/lib/i18n/describeRecord';
import type { ScreenProps } from '@/lib/navigation/routes';

import { VisitControls } from './VisitControls';
import { VisitStamp } from './VisitStamp';

function CastleContent({ record: castle, links }: RecordDetail<'castle', CastleLinks>): ReactNode {
  const localization = useLocalization();
  const { t, language } = localization;
  const { lat, lng } = castle;
  const summary = { ...castle, kind: 'castle' as const, visitCount: links.visitCount };
  const lordLinks = sortLords(castle.lords).map(({ id, warlordId, fromYear, toYear }) => ({
    key: id,
    record: links.warlords.get(warlordId),
    caption: formatYearRange(fromYear, toYear, language) || t('records.undated'),
  }));
  return (
    <>
      <DetailHeader
        record={summary}
        caption={describeRecord(summary, localization)}
        trailing={isCastleVisited(summary) && <VisitStamp castle={summary} />}
      />
      <VisitControls castle={summary} />
      <Prose text={castle.summary} />
      <TagLinks tagIds={castle.tagIds} />
      <FactList
        facts={[
          [t('castles.formerNames'), castle.formerNames.join(t('common.listSeparator'))],
          [
            t('castles.coordinates'),
            lat !== null && lng !== null ? formatCoordinates(lat, lng) : null,
          ],
        ]}
      />
      <LinkSection title={t('castles.lords')} links={lordLinks} />
      <LinkSection
        title={t('records.kinds.battle')}
        links={links.battles.map((record) => ({ record }))}
      />
      <Prose title={t('records.memo')} text={castle.memo} />
      <JournalSection record={summary} hasLogButtons={false} />
    </>
  );
}

export function CastleDetailScreen({ route }: ScreenProps<'CastleDetail'>): ReactNode {
  const link = { kind: 'castle', id: route.params.id } as const;
  return (
    <DetailLayout link={link} query={useRecordDetail(link, readCastleLinks)}>
      {(detail) => <CastleContent {...detail} />}
    </DetailLayout>
  );
}

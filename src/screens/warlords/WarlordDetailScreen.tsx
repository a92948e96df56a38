import type { ReactNode } from 'react';

import { DetailHeader } from '@/components/detail/DetailHeader';
import { DetailLayout } from '@/components/detail/DetailLayout';
import { FactList } from '@/components/detail/FactList';
import { Prose } from '@/components/detail/Prose';
import { TagLinks } from '@/components/detail/TagLinks';
import { WarlordDiagramButtons } from '@/components/diagrams/WarlordDiagramButtons';
import { JournalSection } from '@/components/journal/JournalSection';
import { RelationSection } from '@/components/relations/RelationSection';
import { useLocalization } from '@/hooks/useLocalization';
import { formatLifespan } from '@/lib/domain/formatHistDate';
import type { HistDate } from '@/lib/domain/histDate';
import { formatAgeAtDeath, formatDateWithEra, joinCaption } from '@/lib/i18n/describeRecord';
import type { ScreenProps } from '@/lib/navigation/routes';

import { AliasHistory } from './AliasHistory';
import { LifeSection } from './LifeSection';
import { useWarlordDetail, type WarlordDetail } from './useWarlordDetail';
import { WarlordLinkSections } from './WarlordLinkSections';

function WarlordContent({ record: warlord, links }: WarlordDetail): ReactNode {
  const { t, language } = useLocalization();
  const summary = { ...warlord, kind: 'warlord' as const };
  const lifespan = formatLifespan(warlord.birthDate, warlord.deathDate, language);
  // The header has the years already.
  const formatDetails = (date: HistDate | null): string | null =>
    date?.month || date?.eraText ? formatDateWithEra(date, language) : null;
  return (
    <>
      <DetailHeader
        record={summary}
        caption={joinCaption([lifespan, formatAgeAtDeath(warlord, t), warlord.clan])}
      />
      <WarlordDiagramButtons warlord={summary} />
      <Prose text={warlord.summary} />
      <TagLinks tagIds={warlord.tagIds} />
      <FactList
        facts={[
          [t('warlords.life.birth'), formatDetails(warlord.birthDate)],
          [t('warlords.life.death'), formatDetails(warlord.deathDate)],
        ]}
      />
      <AliasHistory aliases={warlord.aliases} />
      <LifeSection warlord={warlord} links={links} />
      <Prose title={t('records.memo')} text={warlord.memo} />
      <RelationSection warlord={summary} relatedWarlords={links.relatedWarlords} />
      <WarlordLinkSections links={links} />
      <JournalSection record={summary} />
    </>
  );
}

export function WarlordDetailScreen({ route }: ScreenProps<'WarlordDetail'>): ReactNode {
  const { id } = route.params;
  return (
    <DetailLayout link={{ kind: 'warlord', id }} query={useWarlordDetail(id)}>
      {(detail) => <WarlordContent {...detail} />}
    </DetailLayout>
  );
}

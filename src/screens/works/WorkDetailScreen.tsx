import type { ReactNode } from 'react';

import { DetailHeader } from '@/components/detail/DetailHeader';
import { DetailLayout } from '@/components/detail/DetailLayout';
import { FactList } from '@/components/detail/FactList';
import { LinkSection } from '@/components/detail/LinkSection';
import { Prose } from '@/components/detail/Prose';
import { TagLinks } from '@/components/detail/TagLinks';
import { CreateDiagramButton } from '@/components/diagrams/CreateDiagramButton';
import { JournalSection } from '@/components/journal/JournalSection';
import { Rating } from '@/components/records/Rating';
import { useLocalization } from '@/hooks/useLocalization';
import { useRecordDetail, type RecordDetail } from '@/hooks/useRecordDetail';
import { readSummariesById } from '@/lib/database/repositories/records';
import type { WarlordSummary } from '@/lib/domain/records/recordSummary';
import { summarizeWork } from '@/lib/domain/records/summarizeRecords';
import { workDefinition } from '@/lib/domain/records/work';
import { describeRecord } from '@/lib/i18n/describeRecord';
import type { ScreenProps } from '@/lib/navigation/routes';

function WorkContent({
  record: work,
  links: warlords,
}: RecordDetail<'work', Map<string, WarlordSummary>>): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const summary = summarizeWork(work);
  const characterLinks = work.characters.map(({ warlordId, actorName }) => ({
    record: warlords.get(warlordId),
    caption: actorName && t('warlords.playedBy', { name: actorName }),
  }));
  return (
    <>
      <DetailHeader record={summary} caption={describeRecord(summary, localization)} />
      {work.rating !== null && <Rating rating={work.rating} size={22} />}
      <Prose text={work.impressions} />
      <TagLinks tagIds={work.tagIds} />
      <FactList facts={[[t('works.isbn'), work.isbn]]} />
      <LinkSection title={t('works.characters')} links={characterLinks} />
      <CreateDiagramButton name={work.title} warlordIds={workDefinition.getLinkedIds(work)} />
      <JournalSection record={summary} />
    </>
  );
}

export function WorkDetailScreen({ route }: ScreenProps<'WorkDetail'>): ReactNode {
  const link = { kind: 'work', id: route.params.id } as const;
  const query = useRecordDetail(link, (database, work) =>
    readSummariesById(database, 'warlord', workDefinition.getLinkedIds(work)),
  );
  return (
    <DetailLayout link={link} query={query}>
      {(detail) => <WorkContent {...detail} />}
    </DetailLayout>
  );
}

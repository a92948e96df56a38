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
import { readSummaries } from '@/lib/database/repositories/records';
import type { WarlordSummary } from '@/lib/domain/records/recordSummary';
import { summarizeEvent } from '@/lib/domain/records/summarizeRecords';
import {
  describeRecord,
  formatAge,
  formatDateWithEra,
  joinCaption,
} from '@/lib/i18n/describeRecord';
import type { ScreenProps } from '@/lib/navigation/routes';

function EventContent({
  record: event,
  links: warlords,
}: RecordDetail<'event', WarlordSummary[]>): ReactNode {
  const localization = useLocalization();
  const { t, language } = localization;
  const summary = summarizeEvent(event);
  const warlordLinks = warlords.map((warlord) => ({
    record: warlord,
    caption: joinCaption([
      formatAge(warlord, event.date, t),
      describeRecord(warlord, localization),
    ]),
  }));
  return (
    <>
      <DetailHeader record={summary} caption={describeRecord(summary, localization)} />
      <Prose text={event.summary} />
      <TagLinks tagIds={event.tagIds} />
      <FactList facts={[[t('records.date'), formatDateWithEra(event.date, language)]]} />
      <LinkSection title={t('events.people')} links={warlordLinks} />
      <Prose title={t('records.memo')} text={event.memo} />
      <JournalSection record={summary} />
    </>
  );
}

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactNode {
  const link = { kind: 'event', id: route.params.id } as const;
  const query = useRecordDetail(link, (database, { warlordIds }) =>
    readSummaries(
      database,
      warlordIds.map((id) => ({ kind: 'warlord', id })),
    ),
  );
  return (
    <DetailLayout link={link} query={query}>
      {(detail) => <EventContent {...detail} />}
    </DetailLayout>
  );
}

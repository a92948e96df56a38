import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import type { JournalEntry, JournalEntryType } from '@/lib/domain/records/journalEntry';
import { joinCaption } from '@/lib/i18n/describeRecord';
import { formatCalendarDate } from '@/lib/i18n/formatCalendarDate';
import type { ColorName, TextVariant } from '@/theme';

import { Text } from '../Text';

const TYPE_COLORS: Record<JournalEntryType, ColorName> = {
  siteVisit: 'accent',
  reading: 'lordVassal',
  viewing: 'alliance',
};

interface EntryOverlineProps {
  entry: Pick<JournalEntry, 'type' | 'visitDate'>;
  dateFormat: Parameters<typeof formatCalendarDate>[2];
  variant?: TextVariant;
}

/** The line above an entry's title: its type and its date, in the type's colour. */
export function EntryOverline({
  entry: { type, visitDate },
  dateFormat,
  variant = 'footnoteStrong',
}: EntryOverlineProps): ReactNode {
  const { t, language } = useLocalization();
  return (
    <Text variant={variant} color={TYPE_COLORS[type]}>
      {joinCaption([
        t(`records.journalTypes.${type}`),
        formatCalendarDate(visitDate, language, dateFormat),
      ])}
    </Text>
  );
}

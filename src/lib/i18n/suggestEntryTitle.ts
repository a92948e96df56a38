import type { TFunction } from 'i18next';

import type { JournalEntryType } from '@/lib/domain/records/journalEntry';
import type { LinkableKind } from '@/lib/domain/records/recordKind';

/** Returns a title for an entry of `type` about `record`, such as "Visit to 安土城". */
export function suggestEntryTitle(
  type: JournalEntryType,
  { kind, name }: { kind: LinkableKind; name: string },
  t: TFunction,
): string {
  if (type === 'siteVisit' && kind === 'castle') {
    return t('journal.suggestedTitles.castleVisit', { name });
  }
  if (type === 'reading' && kind === 'work') {
    return t('journal.suggestedTitles.workReading', { name });
  }
  return t(`journal.suggestedTitles.${type}`, { name });
}

import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useRecordNavigation } from '@/hooks/useRecordNavigation';
import type { JournalEntryType } from '@/lib/domain/records/journalEntry';
import type { LinkableKind, RecordLink } from '@/lib/domain/records/recordKind';
import type { WorkSummary } from '@/lib/domain/records/recordSummary';
import { suggestEntryTitle } from '@/lib/i18n/suggestEntryTitle';

import { Button, type ButtonProps } from '../Button';
import { ButtonRow } from '../ButtonRow';
import type { Glyph } from '../Icon';

/** A record that an entry can be about. */
export type EntrySubject =
  WorkSummary | (RecordLink<Exclude<LinkableKind, 'work'>> & { name: string });

const TYPE_GLYPHS: Record<JournalEntryType, Glyph> = {
  siteVisit: Camera,
  reading: BookOpen,
  viewing: Tv,
};

function getEntryTypes(record: EntrySubject): JournalEntryType[] {
  if (record.kind === 'castle') return ['siteVisit'];
  if (record.kind !== 'work') return ['siteVisit', 'reading'];
  if (record.type === 'other') return ['reading', 'viewing'];
  return record.type === 'novel' ? ['reading'] : ['viewing'];
}

interface LogEntryButtonsProps {
  record: EntrySubject;
  variant?: ButtonProps['variant'];
}

/** Starts an entry that can be saved as it is: its type, its title and its link are filled in. */
export function LogEntryButtons({ record, variant = 'tonal' }: LogEntryButtonsProps): ReactNode {
  const { t } = useLocalization();
  const { openEditor } = useRecordNavigation();
  const startEntry = (type: JournalEntryType): void =>
    openEditor('journalEntry', {
      name: suggestEntryTitle(type, record, t),
      initialValues: { type, links: [{ kind: record.kind, id: record.id }] },
    });
  return (
    <ButtonRow>
      {getEntryTypes(record).map((type) => (
        <Button
          key={type}
          label={t(`journal.logActions.${type}`)}
          glyph={TYPE_GLYPHS[type]}
          variant={variant}
          onPress={() => startEntry(type)}
        />
      ))}
    </ButtonRow>
  );
}

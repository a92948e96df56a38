import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { AddLinkRow } from '@/components/fields/AddLinkRow';
import { LinkedRecordRow } from '@/components/fields/LinkedRecordRow';
import { RowsSection } from '@/components/fields/RowsSection';
import type { PickedRecord } from '@/components/pickers/RecordPickerSheet';
import { useLinkedRecords } from '@/hooks/editor/useLinkedRecords';
import { useRows } from '@/hooks/editor/useRows';
import { useLocalization } from '@/hooks/useLocalization';
import type { JournalEntryInput } from '@/lib/domain/records/journalEntry';
import { suggestEntryTitle } from '@/lib/i18n/suggestEntryTitle';

/** The picker opens on the first kind. */
const PICKER_KINDS = {
  siteVisit: ['castle', 'warlord', 'battle', 'event', 'work'],
  reading: ['work', 'warlord', 'castle', 'battle', 'event'],
  viewing: ['work', 'warlord', 'castle', 'battle', 'event'],
} as const;

export function LinkFields(): ReactNode {
  const { t } = useLocalization();
  const { control, getValues, setValue } = useFormContext<JournalEntryInput>();
  const type = useWatch({ control, name: 'type' });
  const { rows: links, appendRows, removeRow } = useRows({ control, name: 'links' });
  const records = useLinkedRecords(links);

  const addLinks = (picks: PickedRecord[]): void => {
    appendRows(picks.map(({ kind, id }) => ({ kind, id })));
    if (picks[0] && getValues('title').trim() === '') {
      setValue('title', suggestEntryTitle(type, picks[0], t), { shouldDirty: true });
    }
  };

  return (
    <RowsSection name="links" title={t('journal.links')}>
      {links.map(({ id }, index) => (
        <LinkedRecordRow
          key={id}
          path={`links.${index}`}
          record={records.get(id)}
          onRemove={() => removeRow(index)}
        />
      ))}
      <AddLinkRow
        isMultiple
        kinds={PICKER_KINDS[type]}
        label={t('journal.addLinks')}
        excludedIds={links.map(({ id }) => id)}
        onPick={addLinks}
      />
    </RowsSection>
  );
}

import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { EditorLayout } from '@/components/editor/EditorLayout';
import { FetchButton } from '@/components/fetch/FetchButton';
import { AddLinkRow } from '@/components/fields/AddLinkRow';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { DateField } from '@/components/fields/DateField';
import { KanaField } from '@/components/fields/KanaField';
import { LinkedRecordRow } from '@/components/fields/LinkedRecordRow';
import { NameField } from '@/components/fields/NameField';
import { NotesFields } from '@/components/fields/NotesFields';
import { RowsSection } from '@/components/fields/RowsSection';
import { TagsField } from '@/components/fields/TagsField';
import { useLinkedWarlords } from '@/hooks/editor/useLinkedRecords';
import { useRows } from '@/hooks/editor/useRows';
import { useLocalization } from '@/hooks/useLocalization';
import { EVENT_KINDS, type HistoricalEventInput } from '@/lib/domain/records/event';
import type { ScreenProps } from '@/lib/navigation/routes';

function PeopleFields(): ReactNode {
  const { t } = useLocalization();
  const { control } = useFormContext<HistoricalEventInput>();
  const { rows: warlordIds, appendRows, removeRow } = useRows({ control, name: 'warlordIds' });
  const warlords = useLinkedWarlords(warlordIds);
  return (
    <RowsSection name="warlordIds" title={t('events.people')}>
      {warlordIds.map((id, index) => (
        <LinkedRecordRow
          key={id}
          path={`warlordIds.${index}`}
          record={warlords.get(id)}
          onRemove={() => removeRow(index)}
        />
      ))}
      <AddLinkRow
        isMultiple
        kinds={['warlord']}
        label={t('editor.addWarlords')}
        excludedIds={warlordIds}
        onPick={(picks) => appendRows(picks.map(({ id }) => id))}
      />
    </RowsSection>
  );
}

function EventFields(): ReactNode {
  const { t } = useLocalization();
  const { control } = useFormContext<HistoricalEventInput>();
  return (
    <>
      <NameField kind="event" name="title" />
      <FetchButton kind="event" />
      <KanaField />
      <ChoiceField
        control={control}
        name="kind"
        label={t('events.kind')}
        options={EVENT_KINDS}
        getLabel={(kind) => t(`records.eventKinds.${kind}`)}
      />
      <DateField control={control} name="date" label={t('records.date')} />
      <PeopleFields />
      <NotesFields summaryPlaceholder={t('events.summaryPlaceholder')} />
      <TagsField />
    </>
  );
}

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>): ReactNode {
  return (
    <EditorLayout kind="event" params={route.params}>
      <EventFields />
    </EditorLayout>
  );
}

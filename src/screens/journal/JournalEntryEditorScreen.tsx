import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { EditorLayout } from '@/components/editor/EditorLayout';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { DateField } from '@/components/fields/DateField';
import { TagsField } from '@/components/fields/TagsField';
import { TextField } from '@/components/fields/TextField';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { usePreference } from '@/hooks/usePreference';
import { JOURNAL_ENTRY_TYPES, type JournalEntryInput } from '@/lib/domain/records/journalEntry';
import type { ScreenProps } from '@/lib/navigation/routes';
import { spacing } from '@/theme';

import { LinkFields } from './editor/LinkFields';
import { PhotoField } from './editor/PhotoField';
import { VisitDateField } from './editor/VisitDateField';

function EntryFields(): ReactNode {
  const { t } = useLocalization();
  const { control } = useFormContext<JournalEntryInput>();
  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('records.title')}
        placeholder={t('journal.titlePlaceholder')}
      />
      <ChoiceField
        control={control}
        name="type"
        label={t('journal.type')}
        options={JOURNAL_ENTRY_TYPES}
        getLabel={(type) => t(`records.journalTypes.${type}`)}
      />
      <PhotoField />
      <VisitDateField />
      <TextField
        multiline
        control={control}
        name="body"
        label={t('journal.body')}
        placeholder={t('journal.bodyPlaceholder')}
      />
      <LinkFields />
      <View style={styles.histDate}>
        <DateField control={control} name="histDate" label={t('journal.histDate')} />
        <Text variant="caption" color="textSecondary">
          {t('journal.histDateHint')}
        </Text>
      </View>
      <TagsField />
    </>
  );
}

export function JournalEntryEditorScreen({ route }: ScreenProps<'JournalEntryEditor'>): ReactNode {
  // A new entry starts with the type of the list's filter, so that the list shows it once saved.
  const [filteredType] = usePreference('journalType');
  const initialValues = { type: filteredType ?? 'siteVisit', ...route.params.initialValues };
  return (
    <EditorLayout kind="journalEntry" params={{ ...route.params, initialValues }}>
      <EntryFields />
    </EditorLayout>
  );
}

const styles = StyleSheet.create({ histDate: { gap: spacing.xs } });

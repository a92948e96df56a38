import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { joinCaption } from '@/lib/i18n/describeRecord';
import { summarizeReference } from '@/lib/reference/definitions/referenceDefinitions';
import type { ReferenceRecord } from '@/lib/reference/entries';
import { spacing } from '@/theme';

import { RecordAvatar } from '../records/RecordAvatar';
import { Text } from '../Text';

/** Names the record under review. A work's summary is shown here, because no field takes it. */
export function ReviewHeader({ record }: { record: ReferenceRecord }): ReactNode {
  const { t, language } = useLocalization();
  const { kind, entry } = record;
  const summary = summarizeReference(record);
  const reading = language === 'ja' ? entry.kana : entry.nameEnglish;
  return (
    <>
      <View style={styles.header}>
        <RecordAvatar record={summary} size={48} />
        <View style={styles.texts}>
          <Text variant="title">{summary.name}</Text>
          <Text variant="caption" color="textSecondary">
            {joinCaption([t(`fetch.kinds.${kind}`), reading, t('fetch.storedData')])}
          </Text>
        </View>
      </View>
      {kind === 'work' && entry.summary && (
        <Text variant="callout" color="textSecondary">
          {entry.summary[language]}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});

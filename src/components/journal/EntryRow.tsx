import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecordNavigation } from '@/hooks/useRecordNavigation';
import type { JournalCard } from '@/lib/database/queries/journalCards';
import { radii, spacing } from '@/theme';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { EntryOverline } from './EntryOverline';
import { PhotoImage } from './PhotoImage';

/** An entry on the detail screen of a record that it links to. */
export function EntryRow({ entry }: { entry: JournalCard }): ReactNode {
  const { openRecord } = useRecordNavigation();
  const [coverFileName] = entry.thumbnailFileNames;
  return (
    <Touchable onPress={() => openRecord(entry)} style={styles.row}>
      <View style={styles.texts}>
        <EntryOverline entry={entry} dateFormat="full" />
        <Text variant="name" numberOfLines={2}>
          {entry.name}
        </Text>
        {entry.excerpt !== '' && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {entry.excerpt}
          </Text>
        )}
      </View>
      {coverFileName !== undefined && <PhotoImage fileName={coverFileName} style={styles.cover} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
  cover: { width: 56, height: 56, borderRadius: radii.badge },
});

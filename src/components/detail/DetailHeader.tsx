import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecordKind } from '@/lib/domain/records/recordKind';
import { spacing } from '@/theme';

import { RecordAvatar } from '../records/RecordAvatar';
import { Text } from '../Text';

/** The width of about seven kanji. Longer names are set smaller. */
const MAX_LARGE_NAME_WIDTH = 14;
const WIDE_CHARACTER_PATTERN = /[\u3000-\uffff]/g;

interface DetailHeaderProps {
  record: { kind: RecordKind; name: string; kana: string; clan?: string };
  caption: string;
  trailing?: ReactNode;
}

export function DetailHeader({ record, caption, trailing }: DetailHeaderProps): ReactNode {
  const nameWidth = record.name.length + (record.name.match(WIDE_CHARACTER_PATTERN)?.length ?? 0);
  return (
    <View style={styles.header}>
      <RecordAvatar record={record} size={76} />
      <View style={styles.texts}>
        {record.kana !== '' && (
          <Text variant="callout" color="textSecondary">
            {record.kana}
          </Text>
        )}
        <Text
          variant={nameWidth > MAX_LARGE_NAME_WIDTH ? 'headline' : 'recordTitle'}
          role="heading"
          selectable
        >
          {record.name}
        </Text>
        {caption !== '' && (
          <Text variant="callout" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
});

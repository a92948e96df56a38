import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import type { RecordSummary } from '@/lib/domain/records/recordSummary';
import { describeOtherNameMatch, describeRecord } from '@/lib/i18n/describeRecord';
import { createStyles, getDisplayFont, spacing } from '@/theme';

import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';
import { RecordAvatar } from './RecordAvatar';

export interface RecordRowProps extends TouchableProps {
  record: RecordSummary;
  /** Replaces the record's name, as with highlighted text. */
  title?: ReactNode;
  /** A line above the name. */
  overline?: ReactNode;
  /** Replaces the record's usual description. */
  caption?: ReactNode;
  /** If these matched an alias or a former name, the row shows it. */
  searchTerms?: string[];
  trailing?: ReactNode;
  /** A smaller row without its own line, for use inside a card. */
  isCompact?: boolean;
}

export function RecordRow({
  record,
  title = record.name,
  overline,
  caption,
  searchTerms = [],
  trailing,
  isCompact,
  style,
  ...props
}: RecordRowProps): ReactNode {
  const styles = useStyles();
  const localization = useLocalization();
  const captionContent = caption ?? describeRecord(record, localization);
  const otherName = describeOtherNameMatch(record, searchTerms, localization.t);
  return (
    <Touchable
      {...props}
      style={[styles.row, isCompact ? styles.compact : styles.separated, style]}
    >
      <RecordAvatar record={record} size={isCompact ? 36 : 44} />
      <View style={styles.texts}>
        {overline ? (
          <Text variant="footnote" color="textSecondary" numberOfLines={1}>
            {overline}
          </Text>
        ) : null}
        <Text
          variant={isCompact ? 'name' : 'title'}
          numberOfLines={2}
          style={getDisplayFont(record.name)}
        >
          {title}
        </Text>
        {captionContent ? (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {captionContent}
          </Text>
        ) : null}
        {otherName ? (
          <Text variant="caption" color="accent" numberOfLines={1}>
            {otherName}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  separated: {
    minHeight: 68,
    marginHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  compact: { minHeight: 58, paddingHorizontal: spacing.md },
  texts: { flex: 1 },
}));

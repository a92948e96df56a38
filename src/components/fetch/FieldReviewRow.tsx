import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import type { FieldRow } from '@/lib/reference/review/buildReview';
import { spacing } from '@/theme';

import { CheckMark } from '../Checkbox';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface FieldReviewRowProps {
  field: FieldRow;
  onToggle: () => void;
}

export function FieldReviewRow({ field, onToggle }: FieldReviewRowProps): ReactNode {
  const { t } = useLocalization();
  const { label, text, currentText, isAdditive, isChecked } = field;
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onToggle} style={styles.row}>
      <View style={styles.checkMark}>
        <CheckMark isChecked={isChecked} />
      </View>
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text>{text}</Text>
        {currentText !== '' && (
          <Text variant="caption" color="warning" numberOfLines={6}>
            {t(isAdditive ? 'fetch.wouldJoin' : 'fetch.wouldReplace', { text: currentText })}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  checkMark: { paddingTop: spacing.sm },
  texts: { flex: 1 },
});

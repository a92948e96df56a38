import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '@/theme';

import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MenuRowProps {
  label: string;
  caption?: string;
  glyph?: Glyph;
  color?: ColorName;
  /** Whether the row opens another screen. */
  hasChevron?: boolean;
  onPress: () => void;
}

/** A row of a settings card or an action sheet. */
export function MenuRow({
  label,
  caption,
  glyph,
  color,
  hasChevron,
  onPress,
}: MenuRowProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {glyph && <Icon glyph={glyph} color={color ?? 'textSecondary'} />}
      <View style={styles.texts}>
        <Text variant={color === 'accent' ? 'bodyStrong' : 'body'} color={color}>
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        ) : null}
      </View>
      {hasChevron && <Icon glyph={ChevronRight} color="textSecondary" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});

import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { FLOATING_SHADOW, radii, spacing } from '@/theme';

import { Button } from './Button';

/** The padding that lets the last row of a list scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = 96;

/** Floats in the bottom corner of its parent. */
export function AddButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useLocalization();
  return <Button label={t('common.add')} glyph={Plus} onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    minHeight: 52,
    paddingHorizontal: spacing.lg + spacing.xs,
    borderRadius: radii.pill,
    boxShadow: FLOATING_SHADOW,
  },
});

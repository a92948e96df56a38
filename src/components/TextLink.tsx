import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** An action at the end of a heading. Its touch target does not make the heading taller. */
export function TextLink({ label, ...props }: TouchableProps & { label: string }): ReactNode {
  return (
    <Touchable {...props} style={styles.link}>
      <Text variant="label" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});

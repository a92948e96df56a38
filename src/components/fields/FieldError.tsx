import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';

/** A ref callback through which an editor learns of the errors on screen, to scroll to one. */
export const ErrorViewRefContext = createContext<((view: View) => () => void) | null>(null);

export function FieldError({ text }: { text: string }): ReactNode {
  const registerView = useContext(ErrorViewRefContext);
  return (
    <View
      ref={registerView}
      role="alert"
      aria-live="polite"
      collapsable={false}
      style={styles.error}
    >
      <Icon glyph={CircleAlert} color="error" size={16} />
      <Text variant="callout" color="error" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, useContext, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';

/** Tells an editor of an error on screen, to scroll to. It returns the function that undoes that. */
export const RegisterErrorViewContext = createContext<((view: View) => () => void) | null>(null);

export function FieldError({ text }: { text: string }): ReactNode {
  const registerView = useContext(RegisterErrorViewContext);
  const viewRef = useRef<View>(null);
  useEffect(() => (viewRef.current ? registerView?.(viewRef.current) : undefined), [registerView]);
  return (
    <View ref={viewRef} role="alert" aria-live="polite" collapsable={false} style={styles.error}>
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

import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastContext, type Toast } from '@/hooks/useToast';
import { createStyles, FLOATING_SHADOW, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MS = 5000;
const DURATION_WITH_ACTION_MS = 10_000;
/** Clears the tab bar and the Add button above it. */
const BOTTOM_OFFSET = 136;

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <KeyboardStickyView
          offset={{ opened: bottom + BOTTOM_OFFSET - spacing.lg }}
          style={[styles.toast, { bottom: bottom + BOTTOM_OFFSET }]}
        >
          <Text
            variant="callout"
            color="background"
            numberOfLines={4}
            onPress={() => setToast(null)}
            style={styles.message}
          >
            {toast.message}
          </Text>
          {toast.action && (
            <Touchable
              onPress={() => {
                setToast(null);
                toast.action?.onPress();
              }}
              style={styles.action}
            >
              <Text variant="bodyStrong" color="accentMuted">
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
}));

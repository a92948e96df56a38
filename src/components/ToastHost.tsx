import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { ToastContext, type Toast } from '@/hooks/useToast';
import { createStyles, FLOATING_SHADOW, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MS = 5000;
const DURATION_WITH_ACTION_MS = 10_000;
/** Clears the tab bar and the Add button above it. */
const RAISED_OFFSET = 136;

const RaisedCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Returns an effect that keeps toasts above the caller's bottom controls until its clean-up. */
export function useRaiseToasts(): () => () => void {
  const setRaisedCount = useRequiredContext(RaisedCountContext, 'RaisedCountContext');
  return useCallback(() => {
    setRaisedCount((count) => count + 1);
    return () => setRaisedCount((count) => count - 1);
  }, [setRaisedCount]);
}

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const [raisedCount, setRaisedCount] = useState(0);
  const offset = bottom + (raisedCount > 0 ? RAISED_OFFSET : spacing.lg);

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
      <RaisedCountContext value={setRaisedCount}>{children}</RaisedCountContext>
      {toast && (
        <KeyboardStickyView
          offset={{ opened: offset - spacing.lg }}
          style={[styles.toast, { bottom: offset }]}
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

import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '@/hooks/useLocalization';
import { useToast } from '@/hooks/useToast';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useRaiseToasts } from '../ToastHost';
import { Overlay } from './Overlay';
import { useSheetMotion } from './useSheetMotion';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** A button before the title, such as Back. */
  leading?: ReactNode;
  /** Stays visible below the content, and above the keyboard. */
  footer?: ReactNode;
  /** Fills the screen's height, for content that scrolls itself, such as a list. */
  isTall?: boolean;
  children?: ReactNode;
}

function SheetFrame({ title, onClose, leading, footer, isTall, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const { sheetStyle, scrimStyle, dragGesture } = useSheetMotion(onClose);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <View role="dialog" aria-modal onAccessibilityEscape={onClose} style={styles.fill}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable onPress={onClose} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.frame, { paddingTop: insets.top + spacing.xs }]}
      >
        <Animated.View
          style={[
            styles.sheet,
            isTall && styles.fill,
            { paddingBottom: insets.bottom + spacing.md },
            sheetStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <View style={styles.leading}>{leading}</View>
                <Text
                  variant="title"
                  role="heading"
                  numberOfLines={3}
                  isCentered
                  style={styles.title}
                >
                  {title}
                </Text>
                <IconButton glyph={X} label={t('common.close')} color="accent" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {isTall ? (
            <View style={styles.tallContent}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** A bottom sheet, open while it is mounted. Its children do not see the caller's contexts. */
export function Sheet(props: SheetProps): ReactNode {
  const showToast = useToast();
  // The keyboard or an earlier toast would cover the sheet's buttons.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    showToast(null);
  }, [showToast]);
  const raiseToasts = useRaiseToasts();
  useEffect(() => raiseToasts(), [raiseToasts]);
  return (
    <Overlay>
      <SheetFrame {...props} />
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    // In dark mode the scrim alone hardly separates a sheet from the screen.
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1, paddingVertical: spacing.xs },
  leading: { width: MIN_TOUCH_SIZE },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  tallContent: { flex: 1, gap: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));

import type { ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '@/theme';

/** The root of every screen. It keeps content clear of the status bar. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  return <View style={[useStyles().screen, { paddingTop: top }]}>{children}</View>;
}

/** Scrolling content with the standard margins, which ends clear of the home bar. */
export function ScreenScrollView(
  props: Pick<ScrollViewProps, 'children' | 'onScroll' | 'scrollEventThrottle'>,
): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useStyles().content, { paddingBottom: bottom + spacing.xxl }]}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
}));

import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Legend, type LegendEntry } from '@/components/diagrams/Legend';
import { createStyles, radii, spacing } from '@/theme';

/** One line, so that a new kind of relation does not resize the canvas. */
export function CanvasLegend({ entries }: { entries: LegendEntry[] }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.legend}
      contentContainerStyle={styles.legendContent}
    >
      <Legend entries={entries} />
    </ScrollView>
  );
}

/** Floats over the bottom of the canvas, within reach of a thumb. */
export function CanvasFooter({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return <View style={[useStyles().footer, { paddingBottom }]}>{children}</View>;
}

export function CanvasToolbar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.surface, styles.toolbar]}>{children}</View>;
}

export function CanvasPanel({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.surface, styles.panel]}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  legend: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.background },
  legendContent: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  surface: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  toolbar: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  panel: { padding: spacing.sm, borderRadius: radii.sheet },
}));

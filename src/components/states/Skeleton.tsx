import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { createStyles, radii, spacing } from '@/theme';

/** Most loads finish sooner, and would only make the skeleton flash. */
const SKELETON_DELAY_MS = 150;
const ROW_WIDTHS = ['55%', '40%', '62%', '48%', '35%'] as const;

export function Skeleton(): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.skeleton}>
      {ROW_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={styles.circle} />
          <View style={[styles.line, { width }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  skeleton: { gap: spacing.xl, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  circle: { width: 44, height: 44, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  line: { height: 16, borderRadius: radii.badge, backgroundColor: colors.surfaceMuted },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '@/theme';

import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  glyph?: Glyph;
  isWarning?: boolean;
}

export function Badge({ label, glyph, isWarning }: BadgeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isWarning && styles.warning]}>
      {glyph && <Icon glyph={glyph} size={13} />}
      <Text
        variant={isWarning ? 'footnoteStrong' : 'caption'}
        color={isWarning ? 'warning' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceMuted,
  },
  warning: { paddingVertical: 2, backgroundColor: colors.warningMuted },
  label: { flexShrink: 1 },
}));

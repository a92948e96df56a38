import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radii, spacing } from '@/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** A message that stays in the layout, unlike a toast. */
export function Notice({ message, isError, action, style }: NoticeProps): ReactNode {
  const styles = useStyles();
  const color = isError ? 'error' : 'warning';
  return (
    <View role="alert" style={[styles.notice, isError && styles.error, style]}>
      <View style={styles.row}>
        <Icon glyph={CircleAlert} color={color} />
        <Text variant="callout" color={color} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="plain" isCompact style={styles.action} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  notice: { borderRadius: radii.control, backgroundColor: colors.warningMuted },
  error: { backgroundColor: colors.accentMuted },
  row: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  message: { flex: 1 },
  action: { alignSelf: 'flex-end', marginTop: -spacing.md },
}));

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

export function BackButton(): ReactNode {
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  return (
    <IconButton
      glyph={ChevronLeft}
      label={t('common.back')}
      color="accent"
      size={26}
      onPress={() => navigation.goBack()}
    />
  );
}

interface StackHeaderProps {
  title?: string;
  /** The back button if omitted. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function StackHeader({
  title,
  leading = <BackButton />,
  trailing,
}: StackHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{leading}</View>
      {title !== undefined && (
        <Text
          variant="title"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.trailing]}>
        {trailing ?? <View style={styles.spacer} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // The sides keep their width, and share the remaining space around the title.
  side: { flexGrow: 1, flexShrink: 0, flexDirection: 'row', alignItems: 'center' },
  trailing: { justifyContent: 'flex-end' },
  // As wide as the back button, which keeps the title centred.
  spacer: { width: MIN_TOUCH_SIZE },
  title: { flexShrink: 1 },
});

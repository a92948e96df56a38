import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** Below this width, "Places & Events" no longer fits one line at the full title size. */
const MIN_LARGE_TITLE_WIDTH = 360;

export function TabHeader({ title }: { title: string }): ReactNode {
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  const { width } = useWindowDimensions();
  return (
    <View style={styles.header}>
      <Text
        variant={width < MIN_LARGE_TITLE_WIDTH ? 'headline' : 'screenTitle'}
        role="heading"
        maxFontSizeMultiplier={1.2}
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton
        glyph={Search}
        label={t('search.title')}
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        glyph={Settings}
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type Glyph } from '@/components/Icon';
import { KeepGlyph } from '@/components/KeepGlyph';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLocalization } from '@/hooks/useLocalization';
import type { TabParamList } from '@/lib/navigation/routes';
import { createStyles, spacing } from '@/theme';

const TAB_GLYPHS: Record<keyof TabParamList, Glyph> = {
  Warlords: Users,
  Places: KeepGlyph,
  Diagrams: Waypoints,
  Journal: BookOpen,
  Timeline: ScrollText,
};

const MIN_LABEL_LENGTH = 10;

/** Unlike the stock bar, it sizes tabs by their labels, so "Places & Events" fits a small phone. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const label = t(`common.tabs.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        const selectTab = (): void => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(name);
        };
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={[styles.tab, { flex: Math.max(label.length, MIN_LABEL_LENGTH) }]}
          >
            <Icon glyph={TAB_GLYPHS[name]} color={color} size={24} />
            <Text
              variant={isSelected ? 'footnoteStrong' : 'footnote'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  label: { fontSize: 11 },
}));

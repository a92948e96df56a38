import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { radii, spacing } from '@/theme';

/** Dark enough for light text on a white photo, in both colour schemes. */
const BACKGROUND_COLOR = 'rgba(21, 19, 15, 0.7)';

/** A short text in the bottom corner of a photo. */
export function PhotoLabel({ text }: { text: string }): ReactNode {
  return (
    <View aria-hidden style={styles.label}>
      <Text
        variant="footnoteStrong"
        color="textOnAvatar"
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: BACKGROUND_COLOR,
  },
});

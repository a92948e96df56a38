import Check from 'lucide-react-native/icons/check';
import Move from 'lucide-react-native/icons/move';
import Spline from 'lucide-react-native/icons/spline';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type Glyph } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { createStyles, radii, spacing } from '@/theme';

import { CanvasPanel } from '../CanvasControls';

function HintLine({ glyph, text }: { glyph: Glyph; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon glyph={glyph} color="accent" size={18} />
      <Text variant="callout" numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.fill}>
        {text}
      </Text>
    </View>
  );
}

export function GestureHint({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <CanvasPanel>
      <View style={styles.row}>
        <View style={styles.lines}>
          <HintLine glyph={Spline} text={t('diagrams.hintConnect')} />
          <HintLine glyph={Move} text={t('diagrams.hintMove')} />
        </View>
        <IconButton
          glyph={Check}
          label={t('diagrams.hintDismiss')}
          color="accent"
          onPress={onDismiss}
          style={styles.button}
        />
      </View>
    </CanvasPanel>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    marginRight: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accentMuted,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lines: { flex: 1, gap: spacing.sm, paddingLeft: spacing.sm, paddingVertical: spacing.sm },
  fill: { flex: 1 },
}));

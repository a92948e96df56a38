import Move from 'lucide-react-native/icons/move';
import Spline from 'lucide-react-native/icons/spline';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon, type Glyph } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { spacing } from '@/theme';

import { CanvasPanel } from '../CanvasControls';

function HintLine({ glyph, text }: { glyph: Glyph; text: string }): ReactNode {
  return (
    <View style={styles.row}>
      <Icon glyph={glyph} color="accent" size={18} />
      <Text variant="callout" maxFontSizeMultiplier={1.3} style={styles.fill}>
        {text}
      </Text>
    </View>
  );
}

export function GestureHint({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { t } = useLocalization();
  return (
    <CanvasPanel>
      <View style={styles.row}>
        <View style={styles.lines}>
          <HintLine glyph={Spline} text={t('diagrams.hintConnect')} />
          <HintLine glyph={Move} text={t('diagrams.hintMove')} />
        </View>
        <Button label={t('diagrams.hintDismiss')} variant="plain" isCompact onPress={onDismiss} />
      </View>
    </CanvasPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lines: { flex: 1, gap: spacing.sm, paddingLeft: spacing.sm, paddingVertical: spacing.sm },
  fill: { flex: 1 },
});

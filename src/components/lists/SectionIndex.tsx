import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { MIN_TOUCH_SIZE } from '@/theme';

import { Text } from '../Text';
import { Scrubber } from './Scrubber';

const LABEL_HEIGHT = 22;

const SECTION_INDEX_WIDTH = 24;

interface SectionIndexProps {
  labels: string[];
  onSelect: (sectionIndex: number) => void;
}

export function SectionIndex({ labels, onSelect }: SectionIndexProps): ReactNode {
  const { t } = useLocalization();
  const [currentIndex, setCurrentIndex] = useState(0);
  return (
    <View style={styles.column}>
      <Scrubber
        isVertical
        label={t('warlords.sectionIndex')}
        stopLabels={labels}
        currentIndex={currentIndex}
        onSelect={(index) => {
          setCurrentIndex(index);
          onSelect(index);
        }}
        style={[styles.index, { height: labels.length * LABEL_HEIGHT }]}
      >
        {labels.map((label) => (
          <View key={label} style={styles.stop}>
            <Text variant="footnoteStrong" color="accent" allowFontScaling={false}>
              {label}
            </Text>
          </View>
        ))}
      </Scrubber>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 72,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  index: {
    maxHeight: '100%',
    paddingLeft: MIN_TOUCH_SIZE - SECTION_INDEX_WIDTH,
    width: MIN_TOUCH_SIZE,
  },
  stop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Card } from '../Card';
import { Text } from '../Text';

/** Shows the facts that have a value, and nothing if none has. */
export function FactList({ facts }: { facts: [label: string, value: string | null][] }): ReactNode {
  const filledFacts = facts.filter(([, value]) => value);
  if (filledFacts.length === 0) return null;
  return (
    <Card isDivided>
      {filledFacts.map(([label, value], index) => (
        <View key={index} accessible style={styles.fact}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text selectable>{value}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ fact: { paddingHorizontal: spacing.lg, paddingVertical: 10 } });

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Text } from '../Text';

export function ListSectionHeader({ title }: { title: string }): ReactNode {
  return (
    <Text variant="label" color="textSecondary" role="heading" style={styles.header}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});

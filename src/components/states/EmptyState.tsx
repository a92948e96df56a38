import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button, type ButtonProps } from '../Button';
import type { IllustrationName } from '../illustrations/drawings';
import { Illustration } from '../illustrations/Illustration';
import { Text } from '../Text';

export interface EmptyStateProps {
  illustration?: IllustrationName;
  title: string;
  message?: string;
  /** The first is the main action. Entries that are false or undefined are left out. */
  actions?: (ButtonProps | false | undefined)[];
}

export function EmptyState({
  illustration,
  title,
  message,
  actions = [],
}: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, illustration && styles.centered]}
    >
      {illustration && <Illustration name={illustration} />}
      <View style={styles.group}>
        <Text variant={illustration ? 'headline' : 'title'} role="heading" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        )}
      </View>
      <View style={[styles.group, styles.actions]}>
        {actions
          .filter((action) => !!action)
          .map((action, index) => (
            <Button key={action.label} variant={index === 0 ? 'primary' : 'plain'} {...action} />
          ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  centered: { justifyContent: 'center', paddingTop: spacing.sm },
  group: { width: '100%', maxWidth: 344, gap: spacing.sm },
  actions: { paddingHorizontal: spacing.lg },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';
import { TextLink } from './TextLink';

interface SectionProps {
  title: string;
  /** A link at the end of the title row. */
  action?: { label: string; onPress: () => void };
  accessory?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, accessory, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text variant="title" role="heading" style={styles.title}>
          {title}
        </Text>
        {accessory}
        {action && <TextLink {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1 },
});

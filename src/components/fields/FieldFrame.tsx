import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { spacing } from '@/theme';

import { Badge } from '../Badge';
import { Text } from '../Text';
import { FieldError } from './FieldError';

export function FetchedMark(): ReactNode {
  const { t } = useLocalization();
  return <Badge isWarning label={t('editor.fetchedMark')} />;
}

interface FieldFrameProps {
  label: string;
  errorText?: string;
  isFetched?: boolean;
  /** Stands at the end of the label's line. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** The label above a control, and the error below it. */
export function FieldFrame({
  label,
  errorText,
  isFetched,
  accessory,
  children,
}: FieldFrameProps): ReactNode {
  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <Text variant="label" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        {isFetched && <FetchedMark />}
        {accessory}
      </View>
      {children}
      {errorText !== undefined && <FieldError text={errorText} />}
    </View>
  );
}

/** The narrowest field that shows a year, at the normal text size. */
const MIN_HALF_WIDTH = 96;

/** Two fields side by side, which stack when large text would be cut off. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const halfStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_HALF_WIDTH * fontScale };
  return (
    <View style={styles.pair}>
      <View style={halfStyle}>{children[0]}</View>
      <View style={halfStyle}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});

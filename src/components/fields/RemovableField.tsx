import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { RemoveButton } from './EditableRow';

interface RemovableFieldProps {
  /** Names the row in the label of its remove button. */
  name: string;
  onRemove: () => void;
  children: ReactNode;
}

/** A labelled field inside a card, with a remove button beside its box. */
export function RemovableField({ name, onRemove, children }: RemovableFieldProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.field}>{children}</View>
      <View style={styles.button}>
        <RemoveButton name={name} onPress={onRemove} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: spacing.md, paddingVertical: spacing.md },
  field: { flex: 1 },
  button: { paddingTop: 28 },
});

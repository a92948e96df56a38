import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { useState, type ReactNode } from 'react';
import { get, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { spacing } from '@/theme';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

export function RemoveButton({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  const { t } = useLocalization();
  return (
    <IconButton
      glyph={CircleMinus}
      label={t('common.remove', { name })}
      color="textSecondary"
      size={20}
      onPress={onPress}
    />
  );
}

export interface EditableRowProps {
  /** The row's path in the form, such as `aliases.0`. */
  path: string;
  /** Names the row in the label of its remove button. */
  name: string;
  summary: ReactNode;
  isInitiallyOpen?: boolean;
  onRemove: () => void;
  /** The row's fields. The row does not open without them. */
  children?: ReactNode;
}

/** A row of an array field that opens to show its fields: on a tap, or when one is invalid. */
export function EditableRow({
  path,
  name,
  summary,
  isInitiallyOpen = false,
  onRemove,
  children,
}: EditableRowProps): ReactNode {
  const { errors } = useFormState({ name: path });
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (!isOpen && get(errors, path) !== undefined) setIsOpen(true);

  return (
    <View>
      <View style={styles.header}>
        {children ? (
          <Touchable
            aria-expanded={isOpen}
            onPress={() => setIsOpen(!isOpen)}
            style={styles.summary}
          >
            {summary}
            <Icon glyph={isOpen ? ChevronUp : ChevronDown} color="textSecondary" size={18} />
          </Touchable>
        ) : (
          <View style={styles.summary}>{summary}</View>
        )}
        <RemoveButton name={name} onPress={onRemove} />
      </View>
      {isOpen && <View style={styles.fields}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  fields: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.xs },
});

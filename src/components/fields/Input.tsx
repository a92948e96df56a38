import { useState, type ReactNode } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useControlledText } from '@/hooks/useControlledText';
import { CONTROL_HEIGHT, createStyles, radii, spacing, useColors } from '@/theme';

import { Text } from '../Text';

export interface InputProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  /** A note inside the box, such as the era of a year. */
  suffix?: string | null;
  isInvalid?: boolean;
  isFetched?: boolean;
  style?: StyleProp<ViewStyle>;
}

const NEXT_FIELD_PROPS: TextInputProps = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/** Neither limit the length nor rewrite `value` during typing: both break Japanese input on iOS. */
export function Input({
  suffix,
  isInvalid,
  isFetched,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const controlledText = useControlledText(props);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isFetched && styles.fetched,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
    >
      <TextInput
        {...(props.multiline ? { scrollEnabled: false } : NEXT_FIELD_PROPS)}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        {...props}
        {...controlledText}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          Boolean(suffix) && styles.beforeSuffix,
        ]}
      />
      {suffix ? (
        <Text variant="footnote" color="textSecondary" numberOfLines={1} style={styles.suffix}>
          {suffix}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fetched: { borderColor: colors.warning, backgroundColor: colors.warningMuted },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
  beforeSuffix: { paddingRight: 0 },
  suffix: { maxWidth: '55%', paddingRight: spacing.sm + 2 },
}));

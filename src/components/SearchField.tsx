import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { useControlledText } from '@/hooks/useControlledText';
import { useLocalization } from '@/hooks/useLocalization';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing, useColors } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...props }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useLocalization();
  const controlledText = useControlledText(props);
  return (
    <View style={[styles.field, style]}>
      <Icon glyph={Search} color="textSecondary" size={18} />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        spellCheck={false}
        enterKeyHint="search"
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        {...props}
        {...controlledText}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          glyph={X}
          label={t('common.clearSearch')}
          color="textSecondary"
          size={18}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));

import { useLayoutEffect, useState } from 'react';
import type { TextInputProps } from 'react-native';

type ControlledText = Pick<TextInputProps, 'value' | 'onChangeText'>;

/**
 * Returns the props for a TextInput whose `value` can arrive one commit after `onChangeText`, as it
 * does through an Overlay. In that commit TextInput would write the previous `value` to the native
 * field, which ends Japanese composition and moves the cursor.
 */
export function useControlledText({ value, onChangeText }: ControlledText): ControlledText {
  const [typedText, setTypedText] = useState<string | null>(null);
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- Batched with Overlay's update.
    if (typedText !== null) setTypedText(null);
  }, [typedText]);
  return {
    value: typedText ?? value,
    onChangeText(text) {
      setTypedText(text);
      onChangeText?.(text);
    },
  };
}

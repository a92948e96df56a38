import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';

import { useField, type FieldProps } from '@/hooks/editor/useField';

import { FieldFrame } from './FieldFrame';
import { Input, type InputProps } from './Input';

export interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values, FieldPath<Values>>, InputProps {
  label: string;
  getSuffix?: (text: string) => string | null;
  /** Rewrites the text when the field loses focus. */
  normalizeText?: (text: string) => string;
}

/** Edits a text or a number. The form holds the typed text, which the schema converts. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  getSuffix,
  normalizeText,
  onBlur,
  ...props
}: TextFieldProps<Values>): ReactNode {
  const { value, setValue, errorText, isFetched } = useField<
    Values,
    FieldPath<Values>,
    string | number | null
  >({ control, name });
  const text = String(value ?? '');
  return (
    <FieldFrame label={label} errorText={errorText} isFetched={isFetched}>
      <Input
        aria-label={label}
        suffix={getSuffix?.(text)}
        {...props}
        value={text}
        onChangeText={setValue}
        onBlur={(event) => {
          const normalizedText = normalizeText?.(text) ?? text;
          if (normalizedText !== text) setValue(normalizedText);
          onBlur?.(event);
        }}
        isInvalid={errorText !== undefined}
        isFetched={isFetched}
      />
    </FieldFrame>
  );
}

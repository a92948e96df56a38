import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';

import { useField, type FieldProps } from '@/hooks/editor/useField';

import { FieldFrame } from './FieldFrame';
import { Input, type InputProps } from './Input';

export interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values, FieldPath<Values>>, InputProps {
  label: string;
  getSuffix?: (text: string) => string | null;
}

/** Edits a text or a number. The form holds the typed text, which the schema converts. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  getSuffix,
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
        isInvalid={errorText !== undefined}
        isFetched={isFetched}
      />
    </FieldFrame>
  );
}

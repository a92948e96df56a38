import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';

import { useField, type FieldProps } from '@/hooks/editor/useField';

import { Checkbox } from '../Checkbox';

export function CheckboxField<Values extends FieldValues>({
  label,
  ...fieldProps
}: FieldProps<Values, FieldPath<Values>> & { label: string }): ReactNode {
  const { value, setValue } = useField<Values, FieldPath<Values>, boolean>(fieldProps);
  return <Checkbox label={label} isChecked={value} onChange={setValue} />;
}

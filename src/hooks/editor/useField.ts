import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

import { translateIssue } from '@/lib/i18n/translateIssue';

import { useLocalization } from '../useLocalization';
import { useEditorContext } from './useEditorContext';

export interface FieldProps<Values extends FieldValues, Name extends FieldPath<Values>> {
  control: Control<Values>;
  name: Name;
}

interface Field<Value> {
  value: Value;
  /** Also clears the "fetched – check" mark: the user has looked at the value. */
  setValue: (value: Value) => void;
  errorText: string | undefined;
  isFetched: boolean;
}

/** Binds a control to a form value. `Value` narrows the type where `Name` is generic. */
export function useField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Value = FieldPathValue<Values, Name>,
>({ control, name }: FieldProps<Values, Name>): Field<Value> {
  const { t } = useLocalization();
  const { field, fieldState } = useController({ control, name });
  const { fetchedFields, updateFetchedFields } = useEditorContext();
  const isFetched = fetchedFields.includes(name);
  const message = fieldState.error?.message;
  return {
    value: field.value,
    setValue: (value) => {
      field.onChange(value);
      if (isFetched) updateFetchedFields((names) => names.filter((other) => other !== name));
    },
    errorText: message === undefined ? undefined : translateIssue(message, t),
    isFetched,
  };
}

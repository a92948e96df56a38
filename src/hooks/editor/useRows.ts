import {
  useFormContext,
  useWatch,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

import type { FieldProps } from './useField';

interface Rows<Row> {
  rows: Row[];
  setRows: (rows: Row[]) => void;
  appendRows: (rows: Row[]) => void;
  removeRow: (index: number) => void;
}

type RowOf<List> = List extends (infer Row)[] ? Row : never;

/**
 * Binds a list of rows to an array in the form. Unlike `useFieldArray` it allows arrays of strings,
 * leaves the rows' own `id` alone, and gives their current values.
 */
export function useRows<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
}: FieldProps<Values, Name>): Rows<RowOf<FieldPathValue<Values, Name>>> {
  type Row = RowOf<FieldPathValue<Values, Name>>;
  const { setValue } = useFormContext<Values>();
  const rows: Row[] = useWatch({ control, name }) ?? [];
  const setRows = (nextRows: Row[]): void =>
    setValue(name, nextRows as FieldPathValue<Values, Name>, { shouldDirty: true });
  return {
    rows,
    setRows,
    appendRows: (newRows) => setRows([...rows, ...newRows]),
    removeRow: (removedIndex) => setRows(rows.filter((_, index) => index !== removedIndex)),
  };
}

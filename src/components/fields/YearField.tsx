import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { formatEraYear } from '@/lib/domain/era';
import { parseHistDate } from '@/lib/domain/parseHistDate';

import { TextField, type TextFieldProps } from './TextField';

function getEraSuffix(text: string): string | null {
  const result = parseHistDate(text);
  return result.success ? formatEraYear(result.date) : null;
}

function normalizeYear(text: string): string {
  const result = parseHistDate(text);
  return result.success ? String(result.date.year) : text;
}

/** A year on its own, with its era beside it. */
export function YearField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return (
    <TextField
      inputMode="numeric"
      getSuffix={getEraSuffix}
      normalizeText={normalizeYear}
      {...props}
    />
  );
}

import { z } from 'zod';

import { dateInputSchema, resolveDateInput } from './dateInput';
import { parseHistDate } from './parseHistDate';
import { encodeIssue } from './validationIssue';

export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 100_000;

export const shortTextSchema = z.string().trim().max(MAX_NAME_LENGTH, 'shortTextTooLong');
export const nameSchema = shortTextSchema.min(1, 'required');
export const longTextSchema = z.string().max(MAX_TEXT_LENGTH, 'longTextTooLong');

/** A number as a form holds it: the stored value, or the text that the user typed. */
export const numberInputSchema = z.union([z.string(), z.number()]).nullable();

export function rejectValue(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

/** Accepts every notation of `parseHistDate`, such as 天正10年, and keeps the year. */
export const yearSchema = numberInputSchema.transform((value, context): number | null => {
  const text = String(value ?? '').trim();
  if (text === '') return null;
  const result = parseHistDate(text);
  return result.success ? result.date.year : rejectValue(context, result.errorCode);
});

export const histDateSchema = dateInputSchema.nullable().transform((input, context) => {
  if (input === null) return null;
  const result = resolveDateInput(input);
  if (!result.success) return rejectValue(context, result.errorCode);
  const eraTextLength = result.date?.eraText?.length ?? 0;
  return eraTextLength > MAX_NAME_LENGTH ? rejectValue(context, 'shortTextTooLong') : result.date;
});

/** A list that drops its blank rows, and requires the field `requiredName` of the others. */
export function createRowListSchema<Row, RowInput>(
  rowSchema: z.ZodType<Row, RowInput>,
  requiredName: keyof Row & string,
  isBlank: (row: Row) => boolean,
): z.ZodType<Row[], RowInput[]> {
  const checkedRowSchema = rowSchema.refine((row) => row[requiredName] !== '' || isBlank(row), {
    path: [requiredName],
    message: 'required',
  });
  return z.array(checkedRowSchema).transform((rows) => rows.filter((row) => !isBlank(row)));
}

export interface Period {
  fromYear: number | null;
  toYear: number | null;
}

export const periodShape = { fromYear: yearSchema, toYear: yearSchema };

export function checkPeriodOrder({ fromYear, toYear }: Period, context: z.RefinementCtx): void {
  if (fromYear !== null && toYear !== null && toYear < fromYear) {
    const message = encodeIssue('toYearBeforeFromYear', fromYear);
    context.addIssue({ code: 'custom', path: ['toYear'], message });
  }
}

export const identityShape = { id: z.string(), createdAt: z.string(), updatedAt: z.string() };

export type Identity = z.infer<z.ZodObject<typeof identityShape>>;

export function createIdentity(id: string): Identity {
  const timestamp = new Date().toISOString();
  return { id, createdAt: timestamp, updatedAt: timestamp };
}

export const fetchableRecordShape = {
  ...identityShape,
  kana: shortTextSchema,
  tagIds: z.array(z.string()),
  fetchedFrom: z.string().nullable(),
};

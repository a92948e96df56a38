import type { TFunction } from 'i18next';

import { decodeIssue } from '@/lib/domain/validationIssue';

import { en } from './messages/validation';

/** Translates the message of a zod issue from the domain schemas. */
export function translateIssue(message: string, t: TFunction): string {
  const { code, value } = decodeIssue(message);
  const key = code in en ? (code as keyof typeof en) : 'invalidValue';
  return t(`validation.${key}`, { value });
}

/**
 * A form library keeps only the message of a zod issue, so the message is a translation key with
 * an optional value to interpolate: `deathBeforeBirth:1521`.
 */
export function encodeIssue(code: string, value: string | number): string {
  return `${code}:${value}`;
}

export function decodeIssue(message: string): { code: string; value: string | undefined } {
  const [code = message, value] = message.split(':');
  return { code, value };
}

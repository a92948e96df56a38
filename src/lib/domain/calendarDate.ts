/** Returns the local calendar day of `date` as YYYY-MM-DD, which has no time zone. */
export function toCalendarDate(date: Date): string {
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${String(date.getFullYear()).padStart(4, '0')}-${month}-${day}`;
}

/** Returns local noon of a YYYY-MM-DD day. Noon exists on every daylight saving change. */
export function fromCalendarDate(calendarDate: string): Date {
  return new Date(`${calendarDate}T12:00:00`);
}

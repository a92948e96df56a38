import { z } from 'zod';

const calendarDateSchema = z.iso.date();

/**
 * Returns the day of an EXIF `DateTimeOriginal` such as "2026:04:01 00:30:00". The tag holds the
 * camera's local time, so it is read as text: a `Date` would shift it by the phone's time zone.
 */
export function parseCaptureDate(dateTimeOriginal: unknown): string | null {
  const calendarDate = String(dateTimeOriginal).slice(0, 10).replaceAll(':', '-');
  return calendarDateSchema.safeParse(calendarDate).data ?? null;
}

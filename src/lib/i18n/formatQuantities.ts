import { toCalendarDate } from '@/lib/domain/calendarDate';

import { formatCalendarDate } from './formatCalendarDate';
import type { Language } from './resources';

/** Decimal units, as in the storage settings of iOS and Android. */
export function formatByteCount(byteCount: number): string {
  if (byteCount >= 999.5e6) return `${(byteCount / 1e9).toFixed(1)} GB`;
  if (byteCount >= 999.5e3) return `${(byteCount / 1e6).toFixed(byteCount < 10e6 ? 1 : 0)} MB`;
  return `${Math.round(byteCount / 1e3)} KB`;
}

/** The local day and time of `date`. */
export function formatDateTime(date: Date, language: Language): string {
  const day = formatCalendarDate(toCalendarDate(date), language);
  const time = date.toTimeString().slice(0, 5);
  return language === 'ja' ? `${day} ${time}` : `${day}, ${time}`;
}

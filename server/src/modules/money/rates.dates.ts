import { DAY_MS, HOUR_MS } from '@eloba/contract/durations';
import { z } from 'zod';

// Azerbaijan has no daylight saving time.
const BAKU_OFFSET_MS = 4 * HOUR_MS;
const DATE_PATTERNS = [
  /^(?<year>20\d\d)[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)([ T]\d.*)?$/,
  /^(?<day>\d\d?)\.(?<month>\d\d?)\.(?<year>(20)?\d\d)( \d.*)?$/,
];

/** Returns the YYYY-MM-DD date in Baku, `daysBefore` days before `time`. */
export function getBakuDate(time: Date, daysBefore = 0): string {
  return new Date(time.getTime() + BAKU_OFFSET_MS - daysBefore * DAY_MS).toISOString().slice(0, 10);
}

export function getBakuMidnight(date: string): Date {
  return new Date(Date.parse(date) - BAKU_OFFSET_MS);
}

/** Reads a year-first or a dotted day-first date as YYYY-MM-DD. `01/02/2027` is ambiguous. */
export function parseDate(text: string): string | undefined {
  const parts = DATE_PATTERNS.map((pattern) => text.trim().match(pattern)?.groups).find(Boolean);
  const { year = '', month = '', day = '' } = parts ?? {};
  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return z.iso.date().safeParse(date).data;
}

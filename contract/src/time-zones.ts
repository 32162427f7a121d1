import { z } from 'zod';
import { DAY_MS } from './durations';

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Formatters are cached because constructing one is slow. Throws RangeError for an unknown zone. */
function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatters.set(key, formatter);
  return formatter;
}

function isTimeZone(name: string): boolean {
  try {
    getFormatter(name);
    return true;
  } catch {
    return false;
  }
}

/** Corrects letter case only: Intl also resolves current names to old ones, such as Europe/Kiev. */
function normalizeTimeZone(name: string): string {
  const resolvedName = getFormatter(name).resolvedOptions().timeZone;
  return resolvedName.toLowerCase() === name.toLowerCase() ? resolvedName : name;
}

/** An IANA time zone name. */
export const timeZoneSchema = z
  .string()
  .trim()
  .max(64)
  .refine(isTimeZone, 'invalid_time_zone')
  .transform(normalizeTimeZone);

/** Returns the wall-clock time of `instant` in `timeZone`, as `YYYY-MM-DDTHH:mm`. */
export function toLocalTime(instant: Date, timeZone: string): string {
  const parts = getFormatter(timeZone).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return `${year?.padStart(4, '0')}-${month}-${day}T${hour}:${minute}`;
}

/**
 * The inverse of `toLocalTime`. Returns null for a time that a daylight saving transition skips,
 * and the first occurrence of a time that one repeats.
 */
export function toInstant(localTime: string, timeZone: string): Date | null {
  const localMs = Date.parse(`${localTime}Z`);
  // The offsets of the previous and the next day cover both sides of any transition.
  for (const sampleMs of [localMs - DAY_MS, localMs + DAY_MS]) {
    const offsetMs = Date.parse(`${toLocalTime(new Date(sampleMs), timeZone)}Z`) - sampleMs;
    const instant = new Date(localMs - offsetMs);
    if (toLocalTime(instant, timeZone) === localTime) return instant;
  }
  return null;
}

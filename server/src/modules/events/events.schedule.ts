import { DAY_MS } from '@eloba/contract/durations';
import type { ErrorCode } from '@eloba/contract/errors';
import { getEventEnd, MAX_EVENT_DURATION_DAYS } from '@eloba/contract/events';
import { toInstant, toLocalTime } from '@eloba/contract/time-zones';
import { addMilliseconds } from '../../platform/clock';
import { ApiError } from '../../platform/errors';
import type { EventRow } from './events.tables';

const UTC_OFFSET_SUFFIX = /(Z|[+-]\d\d:\d\d)$/;
const LOCAL_TIME_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

type TimeField = 'startsAt' | 'endsAt';
type Schedule = Pick<EventRow, TimeField | 'tz' | 'remindsAt'>;

interface ScheduleInput {
  startsAt: string | Date;
  endsAt?: string | Date | null;
  tz: string;
}

function createTimeError(code: ErrorCode, field: TimeField, problem: string): ApiError {
  return new ApiError(code, `${field} ${problem}.`, { [field]: code });
}

function parseEventTime(
  field: TimeField,
  time: string | Date,
  tz: string,
  storedTime?: Date | null,
): Date {
  if (time instanceof Date || UTC_OFFSET_SUFFIX.test(time)) return new Date(time);
  const localTime = time.slice(0, LOCAL_TIME_LENGTH);
  // The edit form resends the wall-clock time, which has no seconds and can be ambiguous.
  if (storedTime && toLocalTime(storedTime, tz) === localTime) return storedTime;
  const instant = toInstant(localTime, tz);
  if (instant) return instant;
  throw createTimeError('local_time_nonexistent', field, `${localTime} does not exist in ${tz}`);
}

/** Validates an event's times. A start that equals `previous.startsAt` may be in the past. */
export function resolveSchedule(input: ScheduleInput, now: Date, previous?: Schedule): Schedule {
  const { tz } = input;
  const startsAt = parseEventTime('startsAt', input.startsAt, tz, previous?.startsAt);
  const endsAt = input.endsAt ? parseEventTime('endsAt', input.endsAt, tz, previous?.endsAt) : null;
  const isStartUnchanged = previous && previous.startsAt.getTime() === startsAt.getTime();

  if (!isStartUnchanged && startsAt <= now) {
    throw createTimeError('event_start_in_past', 'startsAt', 'is in the past');
  }
  if (endsAt && endsAt <= startsAt) {
    throw createTimeError('event_end_before_start', 'endsAt', 'is not after startsAt');
  }
  if (endsAt && endsAt > addMilliseconds(startsAt, MAX_EVENT_DURATION_DAYS * DAY_MS)) {
    const problem = `is more than ${MAX_EVENT_DURATION_DAYS} days after startsAt`;
    throw createTimeError('event_too_long', 'endsAt', problem);
  }

  if (isStartUnchanged) return { startsAt, endsAt, tz, remindsAt: previous.remindsAt };
  const dayBefore = addMilliseconds(startsAt, -DAY_MS);
  return { startsAt, endsAt, tz, remindsAt: dayBefore > now ? dayBefore : null };
}

export function isEventOpen(event: EventRow, now: Date): boolean {
  return event.status === 'scheduled' && getEventEnd(event) > now;
}

export function assertEventOpen(event: EventRow, now: Date): void {
  if (isEventOpen(event, now)) return;
  throw event.status === 'cancelled'
    ? new ApiError('event_cancelled', `Event ${event.id} is cancelled.`)
    : new ApiError('event_ended', `Event ${event.id} has ended.`);
}

import { type CommunityEvent, getEventEnd } from '@eloba/contract/events';
import dayjs from 'dayjs';
import { formatLongDate } from '../format-time';

type LocalTimes = Pick<CommunityEvent, 'localStartsAt' | 'localEndsAt'>;

const LOCAL_TIME_FORMAT = 'YYYY-MM-DDTHH:mm';

export function getEventPhase(event: CommunityEvent): 'open' | 'ended' | 'cancelled' {
  if (event.status === 'cancelled') return 'cancelled';
  return getEventEnd(event) > new Date() ? 'open' : 'ended';
}

/** Returns the event's wall-clock times in the phone's zone. */
export function getViewerTimes(event: Pick<CommunityEvent, 'startsAt' | 'endsAt'>): LocalTimes {
  return {
    localStartsAt: dayjs(event.startsAt).format(LOCAL_TIME_FORMAT),
    localEndsAt: event.endsAt && dayjs(event.endsAt).format(LOCAL_TIME_FORMAT),
  };
}

/** Splits the text instead of parsing it: the phone's zone can skip a time that the venue's has. */
export function splitLocalTime(localTime: string | null | undefined) {
  const [date = '', time = ''] = localTime?.split('T') ?? [];
  return { date, time };
}

export function formatWeekday(time: string): string {
  const weekday = dayjs(time).format('dddd');
  return weekday.charAt(0).toUpperCase() + weekday.slice(1);
}

/** Formats as `{day: "Saturday, 20 March 2027", hours: "18:00 – 22:00"}`. */
export function formatEventTimes({ localStartsAt, localEndsAt }: LocalTimes) {
  const start = splitLocalTime(localStartsAt);
  const end = splitLocalTime(localEndsAt);
  const day = `${formatWeekday(start.date)}, ${formatLongDate(start.date)}`;
  if (!localEndsAt) return { day, hours: start.time };

  const endText =
    end.date === start.date ? end.time : `${dayjs(end.date).format('D MMMM')}, ${end.time}`;
  return { day, hours: `${start.time} – ${endText}` };
}

import { MINUTE_MS } from '@eloba/contract/durations';
import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import { i18n } from './i18n';

dayjs.extend(relativeTime);

type Time = string | number | Date;

// Explicit patterns, because the long formats of dayjs's Azerbaijani locale end in a Russian "г.".
export function formatLongDate(time: Time): string {
  return dayjs(time).format('D MMMM YYYY');
}

export function formatClockTime(time: Time): string {
  return dayjs(time).format('HH:mm');
}

export function formatDateTime(time: Time): string {
  return `${formatLongDate(time)}, ${formatClockTime(time)}`;
}

/** Formats a past time as "5 minutes ago". A slow device clock never yields a future phrase. */
export function formatTimeAgo(time: Time): string {
  return dayjs().diff(time) < MINUTE_MS ? i18n.t('common.justNow') : dayjs(time).fromNow();
}

export function formatDuration(durationSec: number): string {
  const wholeSeconds = Math.round(durationSec);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

import type { Thread } from '@eloba/contract/chats';
import type { Language } from '@eloba/contract/common';
import type { CallLine, Message } from '@eloba/contract/messages';
import { truncateText } from '@eloba/contract/text';
import dayjs from 'dayjs';
import { formatClockTime, formatDuration, formatLongDate } from '../format-time';
import { formatMemberCount } from '../groups/format-member-count';
import { i18n } from '../i18n';

const MAX_PREVIEW_CODE_POINTS = 120;

export function formatThreadTitle({ kind, name, peer, cityNames }: Thread): string {
  if (cityNames) return cityNames[i18n.language as Language];
  if (kind === 'group') return name || i18n.t('chats.group.untitled');
  return peer?.displayName ?? i18n.t('chats.unavailableAccount');
}

function countDaysSince(time: string): number {
  return dayjs().startOf('day').diff(dayjs(time).startOf('day'), 'day');
}

export function formatMessageDay(time: string): string {
  const dayCount = countDaysSince(time);
  if (dayCount > 1) return formatLongDate(time);
  return i18n.t(dayCount === 1 ? 'chats.yesterday' : 'chats.today');
}

export function formatThreadTime(time: string): string {
  const dayCount = countDaysSince(time);
  if (dayCount < 1) return formatClockTime(time);
  return dayCount === 1 ? i18n.t('chats.yesterday') : dayjs(time).format('DD.MM.YY');
}

/** A direct thread's presence, when the viewer may see it, or a group's member count. */
export function formatThreadStatus(
  { kind, presence, memberCount }: Thread,
  isOnline = false,
): string {
  if (kind !== 'direct') return formatMemberCount(memberCount);
  if (!presence?.lastSeenAt) return '';
  if (isOnline) return i18n.t('chats.online');
  const time = formatThreadTime(presence.lastSeenAt).toLowerCase();
  return i18n.t(countDaysSince(presence.lastSeenAt) < 1 ? 'chats.seenAt' : 'chats.seenOn', {
    time,
  });
}

export function formatCallOutcome({ outcome, durationSec }: CallLine, isOwn: boolean): string {
  if (outcome === 'completed') return formatDuration(durationSec);
  if (outcome === 'missed' && isOwn) return i18n.t('chats.call.unanswered');
  return i18n.t(`chats.call.${outcome === 'busy' && !isOwn ? 'missed' : outcome}`);
}

export function formatMessagePreview({
  type,
  body,
  call,
}: Pick<Message, 'type' | 'body' | 'call'>): string {
  if (type === 'call') return i18n.t(`chats.call.${call?.mode ?? 'voice'}`);
  if (type !== 'text') return i18n.t(`chats.types.${type}`);
  return truncateText(body.replace(/\s+/g, ' '), MAX_PREVIEW_CODE_POINTS);
}

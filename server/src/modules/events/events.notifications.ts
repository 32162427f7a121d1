import type { Language } from '@eloba/contract/common';
import { type SQL, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { sendNotification } from '../notifications/notifications.service';
import { type EventRow, rsvps } from './events.tables';

const DATE_LOCALES: Record<Language, string> = { az: 'az', en: 'en-GB', ru: 'ru' };

const TITLES = {
  rsvp_promoted: {
    az: 'Yer boşaldı: iştirakçılar siyahısındasınız',
    en: 'A seat opened up: you are going',
    ru: 'Освободилось место: вы в списке участников',
  },
  event_rescheduled: {
    az: 'Tədbirin vaxtı dəyişdi',
    en: 'The event has a new time',
    ru: 'Время события изменилось',
  },
  event_relocated: {
    az: 'Tədbirin məkanı dəyişdi',
    en: 'The event has a new venue',
    ru: 'Место проведения изменилось',
  },
  event_updated: {
    az: 'Tədbirin məlumatları yeniləndi',
    en: 'The event details have changed',
    ru: 'Информация о событии обновлена',
  },
  event_reminder: {
    az: 'Sabah tədbiriniz var',
    en: 'You have an event tomorrow',
    ru: 'Завтра у вас событие',
  },
  event_cancelled: {
    az: 'Tədbir ləğv edildi',
    en: 'The event is cancelled',
    ru: 'Событие отменено',
  },
  event_deleted: {
    az: 'Tədbir keçirilməyəcək',
    en: 'The event will not take place',
    ru: 'Событие не состоится',
  },
  event_removed: {
    az: 'Qrupun admini tədbirinizi sildi',
    en: 'A group admin removed your event',
    ru: 'Администратор группы удалил ваше событие',
  },
} satisfies Record<string, Record<Language, string>>;

export type EventNotificationKind = keyof typeof TITLES;

function formatVenueTime({ startsAt, tz }: EventRow, language: Language): string {
  const date = startsAt.toLocaleDateString(DATE_LOCALES[language], {
    timeZone: tz,
    day: 'numeric',
    month: 'long',
  });
  const time = startsAt.toLocaleTimeString(DATE_LOCALES[language], {
    timeZone: tz,
    hour: '2-digit',
    minute: '2-digit',
    timeZoneName: 'shortOffset',
  });
  // Intl's own Azerbaijani pattern joins the two with a slash.
  return `${date}, ${time}`;
}

/** Selects the members who are going or waiting. */
export function buildAttendeeIdsQuery(eventId: string): SQL {
  return sql`select user_id from ${rsvps} where event_id = ${eventId} and state <> 'cancelled'`;
}

/** The text omits the venue, because it can appear on a lock screen. */
export function sendEventNotification(
  context: ServerContext,
  event: EventRow,
  kind: EventNotificationKind,
  audience: { recipients: string[] | SQL; actorId?: string },
): Promise<void> {
  const isEventDeleted = kind === 'event_deleted' || kind === 'event_removed';
  const buildText = (language: Language) => ({
    title: TITLES[kind][language],
    body: `${event.title} · ${formatVenueTime(event, language)}`,
  });
  return sendNotification(context, {
    ...audience,
    category: 'events',
    kind,
    targetId: event.id,
    path: isEventDeleted ? `/groups/${event.groupId}?tab=events` : `/events/${event.id}`,
    texts: { az: buildText('az'), en: buildText('en'), ru: buildText('ru') },
  });
}

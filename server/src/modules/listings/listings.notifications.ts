import type { LocalizedNames } from '@eloba/contract/common';
import { sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import {
  deleteNotifications,
  type NotificationInput,
  sendNotification,
} from '../notifications/notifications.service';
import { buildTexts } from '../notifications/notifications.texts';
import { type ListingRow, listings } from './listings.tables';

const TITLES = {
  listing_approved: {
    az: 'Elanınız dərc olundu',
    en: 'Your listing is live',
    ru: 'Ваше объявление опубликовано',
  },
  listing_rejected: {
    az: 'Elanınız rədd edildi',
    en: 'Your listing was rejected',
    ru: 'Ваше объявление отклонено',
  },
  listing_held: {
    az: 'Şikayətlərə görə elanınız yoxlanana qədər gizlədilib',
    en: 'Your listing was reported and is hidden until it is checked',
    ru: 'На ваше объявление пожаловались, оно скрыто до проверки',
  },
  listing_expired: {
    az: 'Elanınızın müddəti bitdi',
    en: 'Your listing has expired',
    ru: 'Срок вашего объявления истёк',
  },
  application_received: {
    az: 'Vakansiyanıza yeni müraciət var',
    en: 'New applicant for your job',
    ru: 'Новый отклик на вашу вакансию',
  },
} satisfies Record<string, LocalizedNames>;

/** The body is the listing's title, followed by `detail`. */
export function notifyPoster(
  context: ServerContext,
  listing: Pick<ListingRow, 'id' | 'posterId' | 'title'>,
  kind: keyof typeof TITLES,
  { detail, ...overrides }: Partial<NotificationInput> & { detail?: string } = {},
): Promise<void> {
  const body = detail ? `${listing.title}: ${detail}` : listing.title;
  return sendNotification(context, {
    recipients: [listing.posterId],
    category: 'listings',
    kind,
    targetId: listing.id,
    path: `/listings/${listing.id}`,
    texts: buildTexts(TITLES[kind], body),
    ...overrides,
  });
}

/** They quote listing titles, so they are deleted with the poster's account. */
export function deletePosterNotifications(context: ServerContext, posterId: string) {
  return deleteNotifications(
    context,
    sql`select id from ${listings} where poster_id = ${posterId}`,
  );
}

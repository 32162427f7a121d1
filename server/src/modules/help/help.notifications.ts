import type { LocalizedNames } from '@eloba/contract/common';
import type { NotificationTexts } from '../notifications/notifications.tables';

// These texts can appear on a lock screen, so they hold no name, category, request text or contact.

export function buildNotificationTarget(requestId: string) {
  return { category: 'help', targetId: requestId, path: `/help/${requestId}` } as const;
}

export function buildAlertTexts(cityNames: LocalizedNames): NotificationTexts {
  return {
    az: {
      title: `Təcili kömək lazımdır: ${cityNames.az}`,
      body: 'Şəhərinizdə kimsə kömək istəyir. Sorğuya baxmaq üçün toxunun.',
    },
    en: {
      title: `Urgent help needed in ${cityNames.en}`,
      body: 'Someone in your city is asking for help. Tap to see the request.',
    },
    ru: {
      title: `Нужна срочная помощь: ${cityNames.ru}`,
      body: 'Кто-то в вашем городе просит о помощи. Нажмите, чтобы прочитать.',
    },
  };
}

export const OFFER_TEXTS: NotificationTexts = {
  az: { title: 'Sorğunuza cavab var', body: 'Kimin cavab verdiyini görmək üçün toxunun.' },
  en: { title: 'Someone answered your request', body: 'Tap to see who it is.' },
  ru: { title: 'На вашу просьбу откликнулись', body: 'Нажмите, чтобы узнать, кто это.' },
};

export const EXPIRY_WARNING_TEXTS: NotificationTexts = {
  az: {
    title: 'Sorğunuzun müddəti bir gün ərzində bitir',
    body: 'Köməyə hələ ehtiyacınız varsa, müddəti uzadın.',
  },
  en: { title: 'Your request expires within a day', body: 'Renew it if you still need help.' },
  ru: {
    title: 'Срок вашей просьбы истекает в течение суток',
    body: 'Продлите её, если помощь ещё нужна.',
  },
};

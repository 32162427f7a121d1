import type { LocalizedNames } from '@eloba/contract/common';
import { INBOX_PATH } from '@eloba/contract/notifications';
import type { ReportTargetType } from '@eloba/contract/reports';
import type { ServerContext } from '../../platform/context';
import { sendNotification } from '../notifications/notifications.service';
import type { ReportCaseRow } from './reports.tables';

// The Azerbaijani and Russian names are in the accusative case.
const CONTENT_NAMES: Record<ReportTargetType, LocalizedNames> = {
  post: { az: 'paylaşımınızı', en: 'your post', ru: 'вашу публикацию' },
  listing: { az: 'elanınızı', en: 'your listing', ru: 'ваше объявление' },
  user: { az: 'profil məlumatlarınızı', en: 'your profile details', ru: 'данные вашего профиля' },
  help: { az: 'kömək sorğunuzu', en: 'your help request', ru: 'вашу просьбу о помощи' },
  comment: { az: 'şərhinizi', en: 'your comment', ru: 'ваш комментарий' },
  message: { az: 'mesajınızı', en: 'your message', ru: 'ваше сообщение' },
  sound: { az: 'səs yazınızı', en: 'your sound', ru: 'ваш звук' },
  event: { az: 'tədbirinizi', en: 'your event', ru: 'ваше событие' },
};

// Neither notification has an actorId: it would name the moderator, and a block would suppress it.
export async function notifyContentRemoved(
  context: ServerContext,
  { targetType, targetId, ownerId }: ReportCaseRow,
  reason: string,
): Promise<void> {
  if (!ownerId) return;
  const names = CONTENT_NAMES[targetType];
  await sendNotification(context, {
    recipients: [ownerId],
    category: 'moderation',
    kind: 'content_removed',
    targetId,
    path: targetType === 'listing' ? `/listings/${targetId}` : INBOX_PATH,
    texts: {
      az: { title: `Moderator ${names.az} sildi`, body: `Səbəb: ${reason}` },
      en: { title: `A moderator removed ${names.en}`, body: `Reason: ${reason}` },
      ru: { title: `Модератор удалил ${names.ru}`, body: `Причина: ${reason}` },
    },
  });
}

export function notifyUnbannedUser(context: ServerContext, userId: string): Promise<void> {
  return sendNotification(context, {
    recipients: [userId],
    category: 'moderation',
    kind: 'account_unbanned',
    path: INBOX_PATH,
    texts: {
      az: { title: 'Hesabınız bərpa olundu', body: 'Eloba-dan yenidən istifadə edə bilərsiniz.' },
      en: { title: 'Your account has been restored', body: 'You can use Eloba again.' },
      ru: { title: 'Ваш аккаунт восстановлен', body: 'Вы снова можете пользоваться Eloba.' },
    },
  });
}

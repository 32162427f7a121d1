import type { Message } from '@eloba/contract/messages';
import { sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { buildTexts } from '../notifications/notifications.texts';
import { sendPush } from '../notifications/push.service';
import { threadMembers } from './chats.tables';

const PUSH_BODIES = { az: 'Yeni mesaj', en: 'New message', ru: 'Новое сообщение' };

/** A push passes through a vendor and shows on a lock screen, so it holds no message text. */
export function pushMessage(context: ServerContext, senderId: string, message: Message) {
  return sendPush(context, {
    recipients: sql`
      select user_id from ${threadMembers} where thread_id = ${message.threadId} and not is_muted`,
    actorId: senderId,
    category: 'chats',
    path: `/chats/${message.threadId}`,
    texts: buildTexts(message.sender?.displayName ?? '', PUSH_BODIES),
  });
}

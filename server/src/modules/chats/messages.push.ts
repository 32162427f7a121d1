import type { Message } from '@eloba/contract/messages';
import { sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { sendPush } from '../notifications/push.service';
import { threadMembers } from './chats.tables';

/** A push passes through a vendor and shows on a lock screen, so it holds no message text. */
export function pushMessage(context: ServerContext, senderId: string, message: Message) {
  const title = message.sender?.displayName ?? '';
  return sendPush(context, {
    recipients: sql`
      select user_id from ${threadMembers} where thread_id = ${message.threadId} and not is_muted`,
    actorId: senderId,
    category: 'chats',
    path: `/chats/${message.threadId}`,
    texts: {
      az: { title, body: 'Yeni mesaj' },
      en: { title, body: 'New message' },
      ru: { title, body: 'Новое сообщение' },
    },
  });
}

import { markReadEvent, sendTypingEvent } from '@eloba/contract/chats';
import { messageNewEvent, sendMessageEvent } from '@eloba/contract/messages';
import type { ServerContext } from '../../platform/context';
import type { SocketGateway } from '../../platform/realtime/socket-gateway';
import { markRead, relayTyping } from './chats.activity';
import { pushMessage } from './messages.push';
import { createMessageWriter } from './messages.writer';
import { trackPresence } from './presence.tracker';

const MESSAGE_RATE = { max: 3000, windowMs: 10_000 };
const TYPING_RATE = { max: 30, windowMs: 10_000 };

export function registerChatEvents(gateway: SocketGateway, context: ServerContext): void {
  const writeMessage = createMessageWriter(context);
  const logPushFailure = (err: unknown) => context.logger.warn({ err }, 'Message push failed');
  trackPresence(gateway, context);

  gateway.handleEvent(
    sendMessageEvent,
    async (viewer, input, socket) => {
      const { message, audienceIds } = await writeMessage(viewer.id, input);
      // The sending socket gets the message in its acknowledgement.
      gateway.emitToUsers(audienceIds, messageNewEvent, message, socket);
      // `sendPush` checks `context.push` too, but only after its query and texts are built.
      if (context.push && audienceIds.length > 1) {
        pushMessage(context, viewer.id, message).catch(logPushFailure);
      }
      return { message };
    },
    MESSAGE_RATE,
  );

  gateway.handleEvent(markReadEvent, async (viewer, input) => {
    await markRead(context, gateway, viewer, input);
    return {};
  });

  gateway.handleEvent(
    sendTypingEvent,
    async (viewer, { threadId }) => {
      await relayTyping(context, gateway, viewer, threadId);
      return {};
    },
    TYPING_RATE,
  );
}

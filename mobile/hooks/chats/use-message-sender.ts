import { idSchema } from '@eloba/contract/common';
import { router, useLocalSearchParams } from 'expo-router';
import { useAppDispatch } from '@/store/hooks';
import { type MessageContent, queueMessage } from '@/store/thunks/chat-session';

/** Queues messages. The card of the route's `listingId` goes ahead of the first one. */
export function useMessageSender(threadId: string) {
  const dispatch = useAppDispatch();
  const listingId = idSchema.safeParse(useLocalSearchParams().listingId).data;
  const clearListing = () => router.setParams({ listingId: undefined });

  async function sendMessages(contents: MessageContent[]): Promise<void> {
    const cards: MessageContent[] = listingId ? [{ type: 'listing', body: listingId }] : [];
    if (listingId) clearListing();
    await Promise.all(
      [...cards, ...contents].map((content) => dispatch(queueMessage(threadId, content))),
    );
  }

  return { listingId, clearListing, sendMessages };
}

import { router } from 'expo-router';
import { showErrorToast } from '@/lib/toast';
import { useCreateThreadMutation } from '@/store/api/chats-api';

/** Opens the direct thread with `userId`. A listing's card is sent with the next message. */
export function useOpenChat(userId: string, { listingId }: { listingId?: string } = {}) {
  const [createThread, { isLoading: isOpening }] = useCreateThreadMutation();

  async function openChat(): Promise<void> {
    const { data: thread, error } = await createThread({ kind: 'direct', memberIds: [userId] });
    if (!thread) return showErrorToast(error);
    router.push(`/chats/${thread.id}${listingId ? `?listingId=${listingId}` : ''}`);
  }

  return { openChat, isOpening };
}

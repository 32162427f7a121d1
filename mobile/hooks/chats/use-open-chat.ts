import { router } from 'expo-router';
import { showErrorToast } from '@/lib/toast';
import { useCreateThreadMutation } from '@/store/api/chats-api';

interface OpenChatOptions {
  /** The listing whose card is sent with the next message. */
  listingId?: string;
  navigation?: 'push' | 'replace';
}

/** Opens the direct thread with `userId`. */
export function useOpenChat(
  userId: string,
  { listingId, navigation = 'push' }: OpenChatOptions = {},
) {
  const [createThread, { isLoading: isOpening }] = useCreateThreadMutation();

  async function openChat(): Promise<void> {
    if (isOpening) return;
    const { data: thread, error } = await createThread({ kind: 'direct', memberIds: [userId] });
    if (!thread) return showErrorToast(error);
    router[navigation](`/chats/${thread.id}${listingId ? `?listingId=${listingId}` : ''}`);
  }

  return { openChat, isOpening };
}

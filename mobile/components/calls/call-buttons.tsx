import { CALL_MODES } from '@eloba/contract/calls';
import type { Thread } from '@eloba/contract/chats';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/icon-button';
import { startCall } from '@/lib/calls/call-commands';
import type { CallChat } from '@/lib/calls/call-state';

export function CallButtons({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const { id: threadId, peer } = thread;
  const isGroup = thread.kind === 'group';
  if (!isGroup && (!peer || thread.isBlocked)) return null;

  const chat: CallChat = {
    threadId,
    isGroup,
    title: peer?.displayName ?? thread.name,
    avatarUrl: peer?.avatarUrl ?? thread.photoUrl,
  };
  return CALL_MODES.map((mode) => (
    <IconButton
      key={mode}
      icon={mode === 'video' ? 'videocam-outline' : 'call-outline'}
      label={t(`calls.mode.${mode}`)}
      tone="accent"
      size={36}
      onPress={() => startCall(chat, mode)}
    />
  ));
}

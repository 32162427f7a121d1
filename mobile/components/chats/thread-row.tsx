import type { Thread } from '@eloba/contract/chats';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsPeerOnline } from '@/hooks/chats/use-is-peer-online';
import { useTypingLabel } from '@/hooks/chats/use-typing-label';
import { useAccount } from '@/hooks/common/use-account';
import {
  formatMessagePreview,
  formatThreadStatus,
  formatThreadTime,
  formatThreadTitle,
} from '@/lib/chats/format-chat';
import { getMessageTime } from '@/lib/chats/message-items';
import { useAppSelector } from '@/store/hooks';
import { selectOutbox } from '@/store/slices/chats';
import { DeliveryIcon } from './delivery-icon';
import { ThreadAvatar } from './thread-avatar';

export const ThreadRow = memo(function ThreadRow({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const { id, lastMessage, unreadCount, isMuted } = thread;
  const account = useAccount();
  const isOnline = useIsPeerOnline(thread);
  const typingLabel = useTypingLabel(thread);
  const unsentEntry = useAppSelector((state) =>
    selectOutbox(state).findLast(({ threadId }) => threadId === id),
  );
  const message = unsentEntry ?? lastMessage;
  const isOwn = unsentEntry !== undefined || lastMessage?.senderId === account.id;
  const isUnread = unreadCount > 0 && !isMuted;
  const senderName = isOwn ? t('chats.you') : lastMessage?.sender?.displayName.split(' ')[0];
  const prefix = thread.kind === 'direct' ? '' : `${senderName}: `;
  const preview = message ? prefix + formatMessagePreview(message) : t('chats.noMessages');

  return (
    <Touchable
      accessibilityHint={formatThreadStatus(thread, isOnline)}
      className="flex-row items-center gap-3 pl-gutter"
      onPress={() => router.push(`/chats/${id}`)}
    >
      <ThreadAvatar thread={thread} size={52} />
      <View className="flex-1 gap-1 border-b border-border py-3.5 pr-gutter">
        <View className="flex-row items-center gap-1">
          <Text
            variant="rowTitle"
            numberOfLines={1}
            className={`shrink text-[15px] leading-[22px] ${isUnread ? 'font-bold' : ''}`}
          >
            {formatThreadTitle(thread)}
          </Text>
          {isMuted && <Icon name="volume-mute" size={15} tone="muted" />}
          <Text
            variant="caption"
            tone={isUnread ? 'accent' : 'muted'}
            className="ml-auto shrink-0 pl-2"
          >
            {message && formatThreadTime(getMessageTime(message))}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            numberOfLines={1}
            tone={typingLabel ? 'accent' : isUnread ? 'default' : 'muted'}
            className={`flex-1 text-[13px] leading-[20px] ${isUnread ? 'font-semibold' : ''}`}
          >
            {typingLabel ?? preview}
          </Text>
          {message && isOwn && (
            <DeliveryIcon message={message} readSeq={thread.othersReadSeq} tone="accent" />
          )}
          <CountBadge count={unreadCount} tone={isMuted ? 'muted' : 'onAccent'} />
        </View>
      </View>
    </Touchable>
  );
});

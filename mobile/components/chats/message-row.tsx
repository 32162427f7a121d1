import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { translateError } from '@/lib/api/app-error';
import { formatMessageDay } from '@/lib/chats/format-chat';
import {
  getMessageTime,
  getRefusalCode,
  isStoredMessage,
  type MessageItem,
} from '@/lib/chats/message-items';
import { MessageBubble, type MessageBubbleProps } from './message-bubble';

interface MessageRowProps extends MessageItem, Omit<MessageBubbleProps, 'senderName'> {
  showsSender: boolean;
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const { t } = useTranslation();
  const { message, isOwn, showsSender, startsRun } = props;
  const sender = showsSender && startsRun && isStoredMessage(message) ? message.sender : null;
  const refusalCode = getRefusalCode(message);
  const selectMessage = () => props.onSelect(message);

  return (
    <View className={`px-3 ${startsRun ? 'pt-2.5' : 'pt-1'}`}>
      {props.startsDay && (
        <View className="mb-2.5 self-center rounded-full border border-border bg-surface px-3 py-1">
          <Text variant="caption" tone="muted">
            {formatMessageDay(getMessageTime(message))}
          </Text>
        </View>
      )}
      {props.isFirstUnread && (
        <View className="mb-2 flex-row items-center gap-3">
          <View className="h-px flex-1 bg-border" />
          <Text variant="caption" tone="accent" className="font-semibold">
            {t('chats.newMessages')}
          </Text>
          <View className="h-px flex-1 bg-border" />
        </View>
      )}
      <View className={`flex-row items-start ${isOwn ? 'justify-end' : ''}`}>
        {showsSender && (
          <View className="-ml-2 w-11">
            {sender && (
              <Touchable
                aria-label={sender.displayName}
                className="items-center"
                onPress={() => router.push(`/people/${sender.id}`)}
              >
                <Avatar name={sender.displayName} url={sender.avatarUrl} size={30} />
              </Touchable>
            )}
          </View>
        )}
        <MessageBubble {...props} senderName={sender?.displayName} />
      </View>
      {refusalCode !== undefined && (
        <Touchable className="max-w-[78%] justify-center self-end" onPress={selectMessage}>
          <Text variant="caption" tone="danger" className="text-right">
            {`${t('chats.status.refused')}. ${translateError({ code: refusalCode })}`}
          </Text>
        </Touchable>
      )}
    </View>
  );
});

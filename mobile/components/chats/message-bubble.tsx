import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import {
  type ChatMessage,
  getMessageTime,
  isStoredMessage,
  listItemMessages,
  type MessageItem,
} from '@/lib/chats/message-items';
import { formatClockTime } from '@/lib/format-time';
import { DeliveryIcon } from './delivery-icon';
import { CallCard, HelpCard, ListingCard, PostCard } from './message-cards';
import { MessagePhotos } from './message-photos';
import { MessageText } from './message-text';
import { ReplyQuote } from './reply-quote';
import { VoiceNotePlayer } from './voice-note-player';

export interface MessageBubbleProps extends Pick<MessageItem, 'message' | 'album' | 'isOwn'> {
  senderName?: string;
  /** The highest `seq` that another member has read. */
  readSeq: number;
  onSelect(message: ChatMessage): void;
  onShowMessage(seq: number): void;
}

function MessageContent(props: MessageBubbleProps) {
  const { message, isOwn } = props;
  const selectMessage = () => props.onSelect(message);
  switch (message.type) {
    case 'text':
      return <MessageText text={message.body} isOwn={isOwn} onLongPress={selectMessage} />;
    case 'image':
      return <MessagePhotos photos={listItemMessages(props)} onSelect={props.onSelect} />;
    case 'voice':
      return <VoiceNotePlayer message={message} isOwn={isOwn} />;
    case 'post':
      return <PostCard id={message.body} onLongPress={selectMessage} />;
    case 'listing':
      return <ListingCard id={message.body} onLongPress={selectMessage} />;
    case 'help':
      return <HelpCard id={message.body} onLongPress={selectMessage} />;
    case 'call':
      return message.call && <CallCard call={message.call} isOwn={isOwn} />;
  }
}

export function MessageBubble(props: MessageBubbleProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { message, isOwn, senderName } = props;
  const selectMessage = () => props.onSelect(message);
  const lastMessage = props.album?.at(-1) ?? message;
  const isPending = !isStoredMessage(lastMessage) && !lastMessage.refusalCode;
  const tone = isOwn ? 'onAccent' : 'muted';
  const colors = isOwn
    ? 'rounded-br-md bg-accent'
    : 'rounded-bl-md border border-border bg-surface';

  return (
    // A bubble can hold links and buttons, so screen readers get its menu from the time instead.
    <Pressable
      accessible={false}
      onPress={message.type === 'text' ? selectMessage : undefined}
      onLongPress={selectMessage}
      className={`min-h-11 shrink rounded-row p-1 ${isLargeText ? 'max-w-[88%]' : 'max-w-[78%]'} ${colors}`}
    >
      {senderName !== undefined && (
        <Text variant="caption" tone="accent" numberOfLines={1} className="px-2 py-0.5 font-bold">
          {senderName}
        </Text>
      )}
      {message.replyToSeq !== undefined && (
        <ReplyQuote
          threadId={message.threadId}
          seq={message.replyToSeq}
          onPress={props.onShowMessage}
          onLongPress={selectMessage}
        />
      )}
      <MessageContent {...props} />
      <View
        accessible
        accessibilityHint={t('common.moreActions')}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={selectMessage}
        className="flex-row items-center gap-1 self-end px-2 pt-0.5"
      >
        <Text tone={tone} className="font-medium text-[10px] leading-[15px]">
          {isPending ? t('chats.status.pending') : formatClockTime(getMessageTime(lastMessage))}
        </Text>
        {isOwn && <DeliveryIcon message={lastMessage} readSeq={props.readSeq} tone={tone} />}
      </View>
    </Pressable>
  );
}

import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { type ChatMessage, getMessageTime, isStoredMessage } from '@/lib/chats/message-items';
import { formatClockTime } from '@/lib/format-time';
import { DeliveryIcon } from './delivery-icon';
import { CallCard, HelpCard, ListingCard, PostCard } from './message-cards';
import { MessageImage } from './message-image';
import { MessageText } from './message-text';
import { ReplyQuote } from './reply-quote';
import { VoiceNotePlayer } from './voice-note-player';

interface MessageBubbleProps {
  message: ChatMessage;
  isOwn: boolean;
  senderName?: string;
  readSeq: number;
  onSelect(): void;
}

function MessageContent({ message, isOwn, onSelect }: MessageBubbleProps) {
  switch (message.type) {
    case 'text':
      return <MessageText text={message.body} isOwn={isOwn} onLongPress={onSelect} />;
    case 'image':
      return <MessageImage message={message} onLongPress={onSelect} />;
    case 'voice':
      return <VoiceNotePlayer message={message} isOwn={isOwn} />;
    case 'post':
      return <PostCard id={message.body} onLongPress={onSelect} />;
    case 'listing':
      return <ListingCard id={message.body} onLongPress={onSelect} />;
    case 'help':
      return <HelpCard id={message.body} onLongPress={onSelect} />;
    case 'call':
      return message.call && <CallCard call={message.call} isOwn={isOwn} />;
  }
}

export function MessageBubble(props: MessageBubbleProps) {
  const { t } = useTranslation();
  const { message, isOwn, senderName, onSelect } = props;
  const isPending = !isStoredMessage(message) && !message.refusalCode;
  const tone = isOwn ? 'onAccent' : 'muted';
  const colors = isOwn
    ? 'rounded-br-md bg-accent'
    : 'rounded-bl-md border border-border bg-surface';

  return (
    // A bubble can hold links and buttons, so screen readers get its menu from the time instead.
    <Pressable
      accessible={false}
      onPress={message.type === 'text' ? onSelect : undefined}
      onLongPress={onSelect}
      className={`min-h-11 max-w-[78%] rounded-row p-1 ${colors}`}
    >
      {senderName !== undefined && (
        <Text variant="caption" tone="accent" numberOfLines={1} className="px-2 py-0.5 font-bold">
          {senderName}
        </Text>
      )}
      {message.replyToSeq !== undefined && (
        <ReplyQuote threadId={message.threadId} seq={message.replyToSeq} />
      )}
      <MessageContent {...props} />
      <View
        accessible
        accessibilityHint={t('common.moreActions')}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onSelect}
        className="flex-row items-center gap-1 self-end px-2 pt-0.5"
      >
        <Text tone={tone} className="font-medium text-[10px] leading-[15px]">
          {isPending ? t('chats.status.pending') : formatClockTime(getMessageTime(message))}
        </Text>
        {isOwn && <DeliveryIcon message={message} readSeq={props.readSeq} tone={tone} />}
      </View>
    </Pressable>
  );
}

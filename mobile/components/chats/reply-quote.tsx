import type { Message } from '@eloba/contract/messages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatMessagePreview } from '@/lib/chats/format-chat';
import { useGetMessageQuery } from '@/store/api/chats-api';
import { useAppSelector } from '@/store/hooks';
import { selectMessages } from '@/store/slices/chats';

interface ReplyQuoteProps extends Pick<Message, 'threadId' | 'seq'> {
  /** Makes the quote a button while the quoted message is in the loaded history. */
  onPress?(seq: number): void;
  onLongPress?(): void;
}

/** Reads the quoted message itself, so that a deletion or a block also empties its quotes. */
export function ReplyQuote({ threadId, seq, onPress, onLongPress }: ReplyQuoteProps) {
  const { t } = useTranslation();
  const loadedMessage = useAppSelector((state) => {
    const messages = selectMessages(state, threadId);
    return messages?.[seq - (messages[0]?.seq ?? 0)];
  });
  const query = useGetMessageQuery({ threadId, seq }, { skip: loadedMessage !== undefined });
  const message = loadedMessage ?? query.currentData;
  const placeholder = t(query.isFetching ? 'common.loading' : 'chats.quoteUnavailable');

  const quote = (
    <View className="mb-0.5 flex-row gap-2 rounded-[14px] bg-background px-2 py-1.5">
      <View className="w-[3px] rounded-full bg-accent" />
      <View className="shrink">
        <Text variant="caption" tone="accent" numberOfLines={1} className="font-bold">
          {message?.sender?.displayName ?? t('chats.message')}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {message?.sender ? formatMessagePreview(message) : placeholder}
        </Text>
      </View>
    </View>
  );
  if (!onPress || !loadedMessage || loadedMessage.isDeleted) return quote;
  return (
    <Touchable
      accessibilityHint={t('chats.showOriginal')}
      onPress={() => onPress(seq)}
      onLongPress={onLongPress}
    >
      {quote}
    </Touchable>
  );
}

import type { Thread } from '@eloba/contract/chats';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, View } from 'react-native';
import { QueryPlaceholder } from '@/components/common/query-view';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { EmptyState } from '@/components/ui/states';
import { useThreadMessages } from '@/hooks/chats/use-thread-messages';
import { type ChatMessage, isStoredMessage, type MessageItem } from '@/lib/chats/message-items';
import { MessageRow } from './message-row';

const SCROLL_ANCHOR = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

const getItemKey = ({ id }: MessageItem) => id;
const getItemType = ({ message }: MessageItem) => message.type;

interface MessageListProps {
  thread: Thread;
  onSelectMessage(message: ChatMessage): void;
}

export function MessageList({ thread, onSelectMessage }: MessageListProps) {
  const { t } = useTranslation();
  const history = useThreadMessages(thread);
  const { items, hasOlderMessages, loadOlderMessages } = history;
  const listRef = useRef<FlashListRef<MessageItem>>(null);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const lastItem = items.at(-1);
  const queuedKey = lastItem && !isStoredMessage(lastItem.message) ? lastItem.id : undefined;

  useEffect(() => {
    if (queuedKey) listRef.current?.scrollToEnd();
  }, [queuedKey]);

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    setIsFarFromEnd(contentSize.height - contentOffset.y > 1.5 * layoutMeasurement.height);
  }

  /** The keyboard, a reply or a growing input shrinks the list from below. */
  function keepEndVisible() {
    if (!isFarFromEnd) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  if (items.length === 0 && !hasOlderMessages) {
    return (
      <View className="flex-1 justify-center overflow-hidden px-gutter">
        {history.isLoaded ? (
          <EmptyState
            icon="chatbubble-ellipses-outline"
            title={t('chats.noMessages')}
            message={t('chats.noMessagesHint')}
          />
        ) : (
          <QueryPlaceholder query={history} />
        )}
      </View>
    );
  }

  const olderMessagesButton = (
    <Button
      variant="ghost"
      label={t('chats.loadOlder')}
      isLoading={history.isFetching}
      onPress={loadOlderMessages}
    />
  );

  return (
    <View className="flex-1" onLayout={keepEndVisible}>
      <FlashList
        ref={listRef}
        role="log"
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => trackScroll(nativeEvent)}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        ListHeaderComponent={hasOlderMessages ? olderMessagesButton : null}
        ListFooterComponent={<View className="h-2" />}
        renderItem={({ item }) => (
          <MessageRow
            {...item}
            showsSender={thread.kind !== 'direct' && !item.isOwn}
            readSeq={item.isOwn ? thread.othersReadSeq : 0}
            onSelect={onSelectMessage}
          />
        )}
      />
      {isFarFromEnd && (
        <View className="absolute bottom-2 right-3">
          <IconButton
            icon="chevron-down"
            label={t('chats.scrollToNewest')}
            size={44}
            onPress={() => listRef.current?.scrollToEnd()}
          />
        </View>
      )}
    </View>
  );
}

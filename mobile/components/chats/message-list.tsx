import type { Thread } from '@eloba/contract/chats';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, View } from 'react-native';
import { QueryPlaceholder } from '@/components/common/query-view';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { EmptyState } from '@/components/ui/states';
import { useThreadMessages } from '@/hooks/chats/use-thread-messages';
import {
  type ChatMessage,
  isStoredMessage,
  listItemMessages,
  type MessageItem,
} from '@/lib/chats/message-items';
import { MessageRow } from './message-row';

const SCROLL_ANCHOR = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };
const NEAR_END_VIEWPORT_COUNT = 1.5;

const getItemKey = ({ id }: MessageItem) => id;
// A row is recycled only for the same type and side, so that it keeps its styles and children.
const getItemType = ({ message, isOwn }: MessageItem) => `${message.type}:${isOwn}`;

function EndSpacer() {
  return <View className="h-2" />;
}

function includesMessage(item: MessageItem, seq: number): boolean {
  return listItemMessages(item).some((message) => isStoredMessage(message) && message.seq === seq);
}

interface MessageListProps {
  thread: Thread;
  onSelectMessage(message: ChatMessage): void;
}

export function MessageList({ thread, onSelectMessage }: MessageListProps) {
  const { t } = useTranslation();
  const history = useThreadMessages(thread);
  const { items, unreadAnchorKey, hasOlderMessages, loadOlderMessages } = history;
  const unreadIndex = unreadAnchorKey ? items.findIndex((item) => item.isFirstUnread) : -1;
  const listRef = useRef<FlashListRef<MessageItem>>(null);
  const [endDistance, setEndDistance] = useState<'near' | 'far'>();
  const lastItem = items.at(-1);
  const queuedKey = lastItem && !isStoredMessage(lastItem.message) ? lastItem.id : undefined;

  useEffect(() => {
    if (queuedKey) listRef.current?.scrollToEnd();
  }, [queuedKey]);

  const scrollToMessage = useCallback((seq: number) => {
    const list = listRef.current;
    const item = list?.props.data?.find((candidate) => includesMessage(candidate, seq));
    if (item) list?.scrollToItem({ item, viewPosition: 0.5, animated: true });
  }, []);

  const renderItem = useCallback(
    ({ item }: { item: MessageItem }) => (
      <MessageRow
        {...item}
        showsSender={thread.kind !== 'direct' && !item.isOwn}
        readSeq={item.isOwn ? thread.othersReadSeq : 0}
        onSelect={onSelectMessage}
        onShowMessage={scrollToMessage}
      />
    ),
    [thread.kind, thread.othersReadSeq, onSelectMessage, scrollToMessage],
  );

  function trackEndDistance(remainingHeight: number, viewportHeight: number) {
    setEndDistance(remainingHeight > NEAR_END_VIEWPORT_COUNT * viewportHeight ? 'far' : 'near');
  }

  /** A list that opens at offset 0 emits no scroll event. */
  function trackInitialPosition() {
    const list = listRef.current;
    if (!list) return;
    const contentHeight = list.getChildContainerDimensions().height;
    const unreadOffset = unreadIndex >= 0 ? list.getLayout(unreadIndex)?.y : undefined;
    trackEndDistance(contentHeight - (unreadOffset ?? contentHeight), list.getWindowSize().height);
  }

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    trackEndDistance(contentSize.height - contentOffset.y, layoutMeasurement.height);
  }

  /** The keyboard, a reply or a growing input shrinks the list from below. */
  function keepEndVisible() {
    if (endDistance !== 'near') return;
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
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
        key={unreadAnchorKey}
        ref={listRef}
        role="log"
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        initialScrollIndex={unreadIndex >= 0 ? unreadIndex : undefined}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        onLoad={trackInitialPosition}
        onScroll={({ nativeEvent }) => trackScroll(nativeEvent)}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        ListHeaderComponent={hasOlderMessages ? olderMessagesButton : null}
        ListFooterComponent={EndSpacer}
        renderItem={renderItem}
      />
      {endDistance === 'far' && (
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

import { canSendTo, type Thread } from '@eloba/contract/chats';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { IconCircle } from '@/components/ui/icon';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import type { Selection } from '@/hooks/chats/use-selection';
import { formatThreadTitle } from '@/lib/chats/format-chat';
import { useListThreadsInfiniteQuery } from '@/store/api/chats-api';
import { ThreadAvatar } from './thread-avatar';

export function ThreadPicker({ selection }: { selection: Selection<Thread> }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [searchText, setSearchText] = useState('');
  // Not sorted live: a new message must not move the tile that is about to be tapped.
  const query = useListThreadsInfiniteQuery({ q: searchText });

  function renderThread({ item: thread }: { item: Thread }) {
    const isSelected = selection.hasItem(thread);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        disabled={!canSendTo(thread)}
        className="items-center gap-1 px-0.5"
        onPress={() => selection.toggleItem(thread)}
      >
        <View
          className={`rounded-full border-2 p-0.5 ${isSelected ? 'border-accent' : 'border-transparent'}`}
        >
          <ThreadAvatar thread={thread} size={54} />
          {isSelected && (
            <View className="absolute -bottom-0.5 -right-0.5">
              <IconCircle name="checkmark" size={22} tone="onAccent" />
            </View>
          )}
        </View>
        <Text numberOfLines={2} className="text-center font-medium text-[11px] leading-[15px]">
          {formatThreadTitle(thread)}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <View className="px-gutter pb-1">
        <SearchField label={t('chats.searchChats')} onSearch={setSearchText} />
      </View>
      <PagedList
        query={query}
        numColumns={isLargeText ? 2 : 3}
        renderItem={renderThread}
        empty={{
          icon: 'chatbubbles-outline',
          title: t(searchText ? 'common.noResults' : 'chats.empty.title'),
          message: t('chats.share.emptyMessage'),
        }}
      />
    </>
  );
}

import type { Thread } from '@eloba/contract/chats';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { SectionHeading } from '@/components/common/section-heading';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { useNewRecipients } from '@/hooks/chats/use-new-recipients';
import { useThreadList } from '@/hooks/chats/use-thread-list';
import { RecipientRow } from './recipient-row';
import { ThreadRow } from './thread-row';

const renderThread = ({ item }: { item: Thread }) => <ThreadRow thread={item} />;

export function ChatsScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useThreadList(searchText);
  const recipients = useNewRecipients(searchText, query);
  const startChat = () => router.push({ pathname: '/chats/new', params: { q: searchText } });

  const actions = (
    <>
      <IconButton
        icon="people-outline"
        label={t('chats.newGroup')}
        tone="accent"
        onPress={() => router.push('/chats/new-group')}
      />
      <IconButton icon="add" label={t('chats.newChat')} tone="onAccent" onPress={startChat} />
    </>
  );

  const recipientSection = (
    <View className="gap-2 px-gutter pt-2">
      <SectionHeading
        title={t('chats.otherPeople')}
        action={{ label: t('people.search.showAll'), onPress: startChat }}
      />
      {recipients.map((user) => (
        <RecipientRow key={user.id} user={user} navigation="push" />
      ))}
    </View>
  );

  return (
    <Screen title={t('common.tabs.chats')} isRoot actions={actions}>
      <View className="px-gutter pb-1">
        <SearchField label={t('chats.searchChats')} onSearch={setSearchText} />
      </View>
      <PagedList
        isEdgeToEdge
        query={query}
        renderItem={renderThread}
        empty={{
          icon: searchText ? 'search-outline' : 'chatbubbles-outline',
          title: t(searchText ? 'common.noResults' : 'chats.empty.title'),
          message: t(searchText ? 'chats.empty.searchMessage' : 'chats.empty.message'),
          action: { label: t('chats.findPeople'), onPress: startChat },
        }}
        {...(recipients.length > 0 && {
          ListEmptyComponent: null,
          ListFooterComponent: recipientSection,
        })}
      />
    </Screen>
  );
}

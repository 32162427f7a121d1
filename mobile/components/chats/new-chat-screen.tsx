import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { SearchField } from '@/components/ui/search-field';
import { useSearchPeopleInfiniteQuery } from '@/store/api/people-api';
import { RecipientRow } from './recipient-row';

export function NewChatScreen() {
  const { t } = useTranslation();
  const { q = '' } = useLocalSearchParams<{ q?: string }>();
  const [searchText, setSearchText] = useState(q);
  const query = useSearchPeopleInfiniteQuery({ q: searchText });

  return (
    <Screen title={t('chats.newChat')}>
      <View className="px-gutter pb-1">
        <SearchField label={t('chats.searchPeople')} defaultValue={q} onSearch={setSearchText} />
      </View>
      <PagedList
        query={query}
        renderItem={({ item }) => <RecipientRow user={item} navigation="replace" />}
        empty={{
          icon: 'search-outline',
          title: t(searchText ? 'common.noResults' : 'chats.findPeople'),
          message: t(searchText ? 'common.noResultsHint' : 'chats.findPeopleHint'),
        }}
      />
    </Screen>
  );
}

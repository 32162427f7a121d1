import type { UserSummary } from '@eloba/contract/people';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { Avatar } from '@/components/ui/avatar';
import { Icon, IconCircle } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { SearchField } from '@/components/ui/search-field';
import { Touchable } from '@/components/ui/touchable';
import type { Selection } from '@/hooks/chats/use-selection';
import { useListChatContactsInfiniteQuery } from '@/store/api/chats-api';

interface ContactPickerProps {
  selection: Selection<UserSummary>;
  /** People who are in the group already. */
  memberIds?: string[];
}

export function ContactPicker({ selection, memberIds = [] }: ContactPickerProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useListChatContactsInfiniteQuery({ q: searchText });

  function renderContact({ item: user }: { item: UserSummary }) {
    const isMember = memberIds.includes(user.id);
    const isChecked = isMember || selection.hasItem(user);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        disabled={isMember}
        className="rounded-card border border-border bg-surface px-3"
        onPress={() => selection.toggleItem(user)}
      >
        <Row
          title={user.displayName}
          leading={<Avatar name={user.displayName} url={user.avatarUrl} />}
          trailing={
            <Icon
              name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              tone={isChecked ? 'accent' : 'muted'}
            />
          }
        />
      </Touchable>
    );
  }

  return (
    <>
      <View className="px-gutter pb-1">
        <SearchField label={t('chats.searchPeople')} onSearch={setSearchText} />
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          {selection.items.map((user) => (
            <Touchable
              key={user.id}
              aria-label={`${t('common.remove')}: ${user.displayName}`}
              className="pr-3 pt-3"
              onPress={() => selection.toggleItem(user)}
            >
              <Avatar name={user.displayName} url={user.avatarUrl} size={48} />
              <View className="absolute right-1.5 top-2">
                <IconCircle name="close" size={22} tone="default" />
              </View>
            </Touchable>
          ))}
        </ScrollView>
      </View>
      <PagedList
        query={query}
        renderItem={renderContact}
        empty={{
          icon: 'people-outline',
          title: t(searchText ? 'common.noResults' : 'chats.group.noContacts'),
          message: t('chats.errors.invitation_not_allowed'),
        }}
      />
    </>
  );
}

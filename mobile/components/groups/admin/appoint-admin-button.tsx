import type { GroupMember } from '@eloba/contract/groups';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { PersonRow } from '@/components/people/person-row';
import { Button } from '@/components/ui/button';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { useListGroupMembersInfiniteQuery } from '@/store/api/groups-api';

interface MemberPickerProps {
  groupId: string;
  onSelect(member: GroupMember): void;
}

function MemberPicker({ groupId, onSelect }: MemberPickerProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useListGroupMembersInfiniteQuery({ groupId, role: 'member', q: searchText });
  return (
    <>
      <View className="px-gutter pb-1">
        <SearchField label={t('groups.admin.searchMembers')} onSearch={setSearchText} />
      </View>
      <PagedList
        query={query}
        empty={{
          icon: 'people-outline',
          title: t('groups.noMembers'),
          message: t('groups.admin.mustJoin'),
        }}
        renderItem={({ item }) => <PersonRow user={item} onPress={() => onSelect(item)} />}
      />
    </>
  );
}

export function AppointAdminButton({ groupId, onSelect }: MemberPickerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('groups.admin.appointAdmin');

  function selectMember(member: GroupMember) {
    setIsOpen(false);
    onSelect(member);
  }

  return (
    <>
      <Button icon="person-add-outline" label={title} onPress={() => setIsOpen(true)} />
      <Sheet title={title} height="86%" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <MemberPicker groupId={groupId} onSelect={selectMember} />
      </Sheet>
    </>
  );
}

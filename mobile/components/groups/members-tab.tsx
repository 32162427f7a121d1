import { MAX_PAGE_SIZE } from '@eloba/contract/common';
import type { GroupMember } from '@eloba/contract/groups';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/common/paged-list';
import { PersonRow } from '@/components/people/person-row';
import { usePagedItems } from '@/hooks/common/use-paged-items';
import { useListGroupMembersInfiniteQuery } from '@/store/api/groups-api';
import { TabItem, type TabProps } from './group-tabs';
import { HideMembershipSwitch } from './hide-membership-switch';

function MemberRow({ member }: { member: GroupMember }) {
  const { t } = useTranslation();
  return (
    <TabItem>
      <PersonRow
        user={member}
        value={member.role === 'admin' ? t('groups.adminRole') : undefined}
      />
    </TabItem>
  );
}

/** Admins come first, so that they can be found in a large group. */
export function MembersTab({ group, header }: TabProps) {
  const { t } = useTranslation();
  const query = useListGroupMembersInfiniteQuery({ groupId: group.id, role: 'member' });
  const admins = usePagedItems(
    useListGroupMembersInfiniteQuery({ groupId: group.id, role: 'admin', limit: MAX_PAGE_SIZE }),
  );
  return (
    <PagedList
      isEdgeToEdge
      query={query}
      ListHeaderComponent={
        <>
          {header}
          <TabItem>
            <HideMembershipSwitch group={group} />
          </TabItem>
          {admins?.map((admin) => (
            <MemberRow key={admin.id} member={admin} />
          ))}
        </>
      }
      empty={{ icon: 'people-outline', title: t('groups.noOtherMembers') }}
      renderItem={({ item }) => <MemberRow member={item} />}
    />
  );
}

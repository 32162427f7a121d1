import type { UserSummary } from '@eloba/contract/people';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { PersonRow } from '@/components/people/person-row';
import { useBlockUser } from '@/hooks/people/use-block-user';
import { useListBlockedUsersInfiniteQuery } from '@/store/api/people-api';

function BlockedRow({ user }: { user: UserSummary }) {
  const { t } = useTranslation();
  const { unblockUser } = useBlockUser();
  return (
    <PersonRow
      user={user}
      subtitle={t('settings.blocked.tapHint')}
      onPress={() => unblockUser(user)}
    />
  );
}

export function BlockedScreen() {
  const { t } = useTranslation();
  const query = useListBlockedUsersInfiniteQuery();
  return (
    <Screen title={t('settings.blocked.title')}>
      <PagedList
        query={query}
        renderItem={({ item }) => <BlockedRow user={item} />}
        empty={{
          icon: 'ban-outline',
          title: t('settings.blocked.emptyTitle'),
          message: t('settings.blocked.emptyMessage'),
        }}
      />
    </Screen>
  );
}

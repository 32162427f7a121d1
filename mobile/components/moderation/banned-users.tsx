import type { BannedUser } from '@eloba/contract/moderation';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/common/paged-list';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconCircle } from '@/components/ui/icon';
import { Quote } from '@/components/ui/quote';
import { Row } from '@/components/ui/row';
import { runConfirmedAction } from '@/lib/confirmation';
import { showToast } from '@/lib/toast';
import { useListBannedUsersInfiniteQuery, useUnbanUserMutation } from '@/store/api/moderation-api';

export function BannedUsers() {
  const { t } = useTranslation();
  const query = useListBannedUsersInfiniteQuery();
  const [unbanUser, unbanning] = useUnbanUserMutation();

  function confirmUnban({ id, displayName }: BannedUser) {
    const confirmation = {
      title: displayName,
      message: t('moderation.unban.effect'),
      confirmLabel: t('moderation.unban.button'),
    };
    return runConfirmedAction(confirmation, async () => {
      await unbanUser(id).unwrap();
      showToast(t('moderation.outcomes.unban'));
    });
  }

  return (
    <PagedList
      query={query}
      empty={{
        icon: 'people-outline',
        title: t('moderation.tabs.bans.empty'),
        message: t('moderation.tabs.bans.emptyHint'),
      }}
      renderItem={({ item }) => (
        <Card>
          <Row
            className="-my-2"
            title={item.displayName}
            leading={<IconCircle name="ban-outline" tone="danger" />}
          />
          <Quote text={item.banReason ?? ''} />
          <Button
            isCompact
            variant="tinted"
            label={t('moderation.unban.button')}
            isLoading={unbanning.isLoading && unbanning.originalArgs === item.id}
            onPress={() => confirmUnban(item)}
          />
        </Card>
      )}
    />
  );
}

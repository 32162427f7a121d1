import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { CountBadge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { showErrorToast } from '@/lib/toast';
import {
  useCountUnreadNotificationsQuery,
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '@/store/api/notifications-api';
import { NotificationCard } from './notification-card';

function UnreadBar() {
  const { t } = useTranslation();
  const unreadCount = useCountUnreadNotificationsQuery().data?.unreadCount;
  const [markRead, { isLoading }] = useMarkNotificationsReadMutation();
  if (!unreadCount) return null;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 px-gutter pb-1">
      <View className="flex-row items-center gap-2">
        <Text variant="label">{t('notifications.new')}</Text>
        <CountBadge count={unreadCount} tone="onAccent" />
      </View>
      <Button
        isCompact
        variant="tinted"
        icon="checkmark-done"
        label={t('notifications.markAllRead')}
        isLoading={isLoading}
        onPress={() => markRead({}).unwrap().catch(showErrorToast)}
      />
    </View>
  );
}

export function InboxScreen() {
  const { t } = useTranslation();
  const query = useListNotificationsInfiniteQuery();
  return (
    <Screen
      title={t('notifications.title')}
      actions={
        <IconButton
          icon="options-outline"
          label={t('notifications.settings')}
          onPress={() => router.push('/settings/notifications')}
        />
      }
    >
      <UnreadBar />
      <PagedList
        query={query}
        renderItem={({ item }) => <NotificationCard notification={item} />}
        empty={{
          icon: 'notifications-outline',
          title: t('notifications.emptyTitle'),
          message: t('notifications.emptyMessage'),
          action: { label: t('people.findPeople'), onPress: () => router.push('/search') },
        }}
      />
    </Screen>
  );
}

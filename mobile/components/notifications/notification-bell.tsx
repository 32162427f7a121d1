import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/icon-button';
import type { Tone } from '@/components/ui/text';
import { useCountUnreadNotificationsQuery } from '@/store/api/notifications-api';

export function NotificationBell(props: { tone?: Tone; isPlain?: boolean }) {
  const { t } = useTranslation();
  const unreadCount = useCountUnreadNotificationsQuery().data?.unreadCount ?? 0;
  const label = t('notifications.title');
  return (
    <IconButton
      {...props}
      icon="notifications-outline"
      label={unreadCount > 0 ? t('common.withUnread', { label, unread: unreadCount }) : label}
      badgeCount={unreadCount}
      onPress={() => router.push('/notifications')}
    />
  );
}

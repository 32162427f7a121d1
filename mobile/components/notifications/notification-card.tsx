import { INBOX_PATH, type Notification } from '@eloba/contract/notifications';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { IconCircle } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { formatTimeAgo } from '@/lib/format-time';
import { openNotificationPath } from '@/lib/notifications/open-notification-path';
import { useMarkNotificationsReadMutation } from '@/store/api/notifications-api';
import { CATEGORY_ICONS } from './category-icons';

export const NotificationCard = memo(function NotificationCard({
  notification,
}: {
  notification: Notification;
}) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [markRead] = useMarkNotificationsReadMutation();
  const { id, category, title, body, path, avatarUrl, isRead } = notification;
  const age = formatTimeAgo(notification.createdAt);
  const spokenParts = [!isRead && t('notifications.unread'), title, body, age];

  function openNotification() {
    if (!isRead) void markRead({ id });
    if (path !== INBOX_PATH) openNotificationPath(path);
  }

  const leading = avatarUrl ? (
    <Avatar name="" url={avatarUrl} size={42} />
  ) : (
    <IconCircle name={CATEGORY_ICONS[category]} size={42} tone={isRead ? 'accent' : 'onAccent'} />
  );
  return (
    <Card
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      className={`flex-row rounded-[18px] px-3 py-3 ${isRead ? '' : 'border-accent'}`}
      onPress={openNotification}
    >
      {!isLargeText && leading}
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        {body ? (
          <Text tone="muted" className="text-[13px] leading-[19px]">
            {body}
          </Text>
        ) : null}
        <Text variant="caption" tone="accent">
          {age}
        </Text>
      </View>
      {!isRead && <View className="mt-1.5 size-[9px] rounded-full bg-accent" />}
    </Card>
  );
});

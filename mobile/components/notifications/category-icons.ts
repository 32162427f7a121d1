import type { NotificationCategory } from '@eloba/contract/notifications';
import type { IconName } from '@/components/ui/icon';

export const CATEGORY_ICONS: Record<NotificationCategory, IconName> = {
  social: 'heart-outline',
  chats: 'chatbubble-outline',
  events: 'calendar-outline',
  listings: 'pricetags-outline',
  help: 'hand-left-outline',
  moderation: 'shield-checkmark-outline',
};

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScopedTheme, useUniwind } from 'uniwind';
import { CountBadge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { TAB_BAR_BOTTOM_MARGIN, TAB_BAR_HEIGHT } from '@/constants/layout';
import { useUnreadChatCount } from '@/hooks/chats/use-unread-chat-count';

export const TABS = [
  { route: 'index', icon: 'home', labelKey: 'common.tabs.feed' },
  { route: 'chats', icon: 'chatbubbles', labelKey: 'common.tabs.chats' },
  { route: 'communities', icon: 'people', labelKey: 'common.tabs.communities' },
  { route: 'marketplace', icon: 'storefront', labelKey: 'common.tabs.marketplace' },
  { route: 'more', icon: 'grid', labelKey: 'common.tabs.more' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { theme } = useUniwind();
  const unreadChatCount = useUnreadChatCount();
  const activeRoute = state.routes[state.index]?.name;

  function selectTab(routeName: string) {
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(routeName);
  }

  return (
    <ScopedTheme theme={activeRoute === 'index' ? 'dark' : theme}>
      <View
        role="tablist"
        className="absolute inset-x-5 flex-row rounded-full border border-border bg-surface px-2 shadow-floating"
        style={{ height: TAB_BAR_HEIGHT, bottom: insets.bottom + TAB_BAR_BOTTOM_MARGIN }}
      >
        {TABS.map(({ route, icon, labelKey }) => {
          const isActive = route === activeRoute;
          const unread = route === 'chats' ? unreadChatCount : 0;
          const label = t(labelKey);
          return (
            <Touchable
              key={route}
              role="tab"
              aria-label={unread > 0 ? t('common.withUnread', { label, unread }) : label}
              aria-selected={isActive}
              onPress={() => selectTab(route)}
              className="flex-1 items-center justify-center"
            >
              <View
                className={`size-12 items-center justify-center rounded-full ${isActive ? 'bg-tint' : 'bg-surface'}`}
              >
                <Icon
                  name={isActive ? icon : `${icon}-outline`}
                  size={24}
                  tone={isActive ? 'accent' : 'muted'}
                />
                <CountBadge count={unread} className="absolute right-0 top-0" />
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScopedTheme>
  );
}

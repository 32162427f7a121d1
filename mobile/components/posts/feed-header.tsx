import { FEED_NAMES, type FeedName } from '@eloba/contract/posts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

export function FeedHeader({ feed, onSelect }: { feed: FeedName; onSelect(feed: FeedName): void }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center pl-3 pr-1">
      <IconButton
        icon="add"
        tone="onAccent"
        size={38}
        label={t('posts.newPost')}
        onPress={() => router.push('/posts/new')}
      />
      {/* Balances the second trailing button where there is room, so that the tabs are centred. */}
      <View className="max-w-9 grow-[9]" />
      <View role="tablist" className="shrink grow flex-row justify-center">
        {FEED_NAMES.map((name) => (
          <Touchable
            key={name}
            role="tab"
            aria-selected={name === feed}
            onPress={() => onSelect(name)}
            className="max-w-28 shrink grow items-center justify-center gap-1 px-1 pt-1.5"
          >
            <Text
              tone="onMedia"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
              className={`font-semibold text-[15px] ${name === feed ? '' : 'opacity-75'}`}
            >
              {t(`posts.feeds.${name}`)}
            </Text>
            <View
              className={`h-[3px] w-7 rounded-full ${name === feed ? 'bg-accent' : 'bg-transparent'}`}
            />
          </Touchable>
        ))}
      </View>
      <IconButton
        isPlain
        icon="search-outline"
        tone="onMedia"
        label={t('common.search')}
        onPress={() => router.push('/search')}
      />
      <NotificationBell isPlain tone="onMedia" />
    </View>
  );
}

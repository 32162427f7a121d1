import type { FeedName } from '@eloba/contract/posts';
import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';
import { useAccount } from '@/hooks/common/use-account';
import { usePreference } from '@/hooks/common/use-preference';
import { showErrorToast, showToast } from '@/lib/toast';
import { useGetGroupQuery, useJoinGroupMutation } from '@/store/api/groups-api';

function FirstPostButton() {
  const { t } = useTranslation();
  return (
    <Button
      icon="camera-outline"
      label={t('posts.empty.firstPost')}
      onPress={() => router.push('/posts/new')}
    />
  );
}

/** Offers the home city's group, or a first post to a member who has joined it. */
function HomeGroupButton() {
  const { t } = useTranslation();
  const language = usePreference('language');
  const { homeCity } = useAccount();
  const { data: group } = useGetGroupQuery(homeCity?.id ?? skipToken);
  const [joinGroup, { isLoading }] = useJoinGroupMutation();
  if (!homeCity || group?.membership) return <FirstPostButton />;

  const name = homeCity.names[language];
  const joinHomeGroup = () =>
    joinGroup(homeCity.id)
      .unwrap()
      .then(() => showToast(t('posts.empty.joined', { name })), showErrorToast);
  return (
    <Button
      icon="location-outline"
      label={t('posts.empty.joinGroup', { name })}
      isLoading={isLoading}
      onPress={joinHomeGroup}
    />
  );
}

export function EmptyFeed({ feed, onOpenTrending }: { feed: FeedName; onOpenTrending(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={feed === 'following' ? 'people-outline' : 'flame-outline'}
      title={t(`posts.empty.${feed}.title`)}
      message={t(`posts.empty.${feed}.message`)}
    >
      <View className="mt-2 w-full max-w-[300px] gap-2">
        {feed === 'following' ? (
          <>
            <HomeGroupButton />
            <Button
              variant="outline"
              label={t('people.findPeople')}
              onPress={() => router.push('/search')}
            />
            <Button
              variant="ghost"
              isCompact
              label={t('posts.empty.openTrending')}
              onPress={onOpenTrending}
            />
          </>
        ) : (
          <FirstPostButton />
        )}
      </View>
    </EmptyState>
  );
}

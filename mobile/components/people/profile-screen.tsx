import type { Profile } from '@eloba/contract/people';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getVisibleData, QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { PostGrid } from '@/components/posts/post-grid';
import { IconButton } from '@/components/ui/icon-button';
import type { EmptyStateProps } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { UnderlineTabs } from '@/components/ui/underline-tabs';
import { useAccount } from '@/hooks/common/use-account';
import { useRefreshOnReturn } from '@/hooks/common/use-refresh-on-return';
import { useGetProfileQuery } from '@/store/api/people-api';
import { OtherProfileActions, OwnProfileActions } from './profile-actions';
import { ProfileHeader } from './profile-header';
import { ProfileMenu } from './profile-menu';

const TABS = ['posts', 'saved'] as const;
type ProfileTab = (typeof TABS)[number];

function OwnProfile({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<ProfileTab>('posts');
  const tabOptions = TABS.map((value) => ({ value, label: t(`people.tabs.${value}`) }));
  const emptyStates: Record<ProfileTab, EmptyStateProps> = {
    posts: {
      icon: 'images-outline',
      title: t('people.noPosts'),
      action: {
        label: t('people.createPost'),
        icon: 'add',
        onPress: () => router.push('/posts/new'),
      },
    },
    saved: {
      icon: 'bookmark-outline',
      title: t('people.noSavedPosts'),
      message: t('people.noSavedPostsHint'),
    },
  };

  return (
    <PostGrid
      filter={tab === 'posts' ? { authorId: profile.id } : { saved: true }}
      empty={emptyStates[tab]}
      header={
        <View className="pb-1">
          <ProfileHeader profile={profile} actions={<OwnProfileActions />} />
          <UnderlineTabs options={tabOptions} value={tab} onChange={setTab} />
        </View>
      }
    />
  );
}

function OtherProfile({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  return (
    <PostGrid
      filter={{ authorId: profile.id }}
      empty={{ icon: 'images-outline', title: t('people.noPosts') }}
      header={
        <>
          <ProfileHeader profile={profile} actions={<OtherProfileActions profile={profile} />} />
          <Text role="heading" variant="rowTitle" className="px-gutter py-2">
            {t('people.tabs.posts')}
          </Text>
        </>
      }
    />
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isOwn = useAccount().id === id;
  const query = useGetProfileQuery(id);
  const user = getVisibleData(query);
  useRefreshOnReturn(query.refetch);
  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label={t('common.menu.settings.title')}
      onPress={() => router.push('/settings')}
    />
  );

  return (
    <Screen
      title={t('people.profile')}
      actions={isOwn ? settingsButton : user && <ProfileMenu user={user} />}
    >
      <QueryView query={query}>
        {(profile) =>
          isOwn ? <OwnProfile profile={profile} /> : <OtherProfile profile={profile} />
        }
      </QueryView>
    </Screen>
  );
}

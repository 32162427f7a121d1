import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { PillSwitch } from '@/components/ui/pill-switch';
import { useAccount } from '@/hooks/common/use-account';
import {
  type FollowList,
  useGetProfileQuery,
  useListFollowsInfiniteQuery,
} from '@/store/api/people-api';
import { FollowableRow } from './followable-row';

const LISTS: FollowList[] = ['followers', 'following'];

export function FollowsScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string; list?: string }>();
  const [list, setList] = useState<FollowList>(
    params.list === 'following' ? 'following' : 'followers',
  );
  const isOwn = useAccount().id === params.id;
  const { data: profile } = useGetProfileQuery(params.id, { refetchOnMountOrArgChange: false });
  const query = useListFollowsInfiniteQuery({ userId: params.id, list });
  const options = LISTS.map((value) => ({ value, label: t(`people.${value}.title`) }));
  const searchAction = { label: t('people.findPeople'), onPress: () => router.push('/search') };

  return (
    <Screen title={profile?.displayName ?? t('people.profile')}>
      <View className="px-gutter pb-1">
        <PillSwitch options={options} value={list} onChange={setList} />
      </View>
      <PagedList
        query={query}
        renderItem={({ item }) => <FollowableRow person={item} />}
        empty={{
          icon: 'people-outline',
          title: t(`people.${list}.empty`),
          action: isOwn ? searchAction : undefined,
        }}
      />
    </Screen>
  );
}

import { getCountryName } from '@eloba/contract/countries';
import type { Profile } from '@eloba/contract/people';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Carpet } from '@/components/groups/carpet';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { usePreference } from '@/hooks/common/use-preference';
import { formatNumber } from '@/lib/format-number';
import type { FollowList } from '@/store/api/people-api';
import { CvButton } from './cv-button';

function FollowCount({ userId, list, count }: { userId: string; list: FollowList; count: number }) {
  const { t } = useTranslation();
  return (
    <Touchable
      className="shrink items-center justify-center"
      onPress={() => router.push(`/people/${userId}/follows?list=${list}`)}
    >
      <Text variant="rowTitle" className="font-bold">
        {formatNumber(count)}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {t(`people.${list}.unit`, { count })}
      </Text>
    </Touchable>
  );
}

export function ProfileHeader({ profile, actions }: { profile: Profile; actions: ReactNode }) {
  const { t } = useTranslation();
  const language = usePreference('language');
  const { id, displayName, homeCity, bio, skills } = profile;

  return (
    <View className="gap-3 px-gutter pb-2">
      <View>
        <View className="h-[124px] overflow-hidden rounded-sheet">
          <Carpet seed={id} />
        </View>
        <View className="flex-row items-start pl-2">
          <View className="-mt-12 rounded-full bg-background p-1">
            <Avatar name={displayName} url={profile.avatarUrl} size={96} />
          </View>
          <View className="flex-1 flex-row flex-wrap justify-evenly gap-x-2 pt-3">
            <FollowCount userId={id} list="followers" count={profile.followerCount} />
            <FollowCount userId={id} list="following" count={profile.followingCount} />
          </View>
        </View>
      </View>
      <View className="gap-1">
        <Text role="heading" variant="display" className="text-[24px] leading-[30px]">
          {displayName}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          {homeCity && (
            <View className="shrink flex-row items-center gap-1">
              <Icon name="location-outline" size={16} />
              <Text tone="muted" className="shrink">
                {`${homeCity.names[language]}, ${getCountryName(homeCity.countryCode, language)}`}
              </Text>
            </View>
          )}
          {profile.followsViewer && <Badge tone="muted" label={t('people.followsYou')} />}
        </View>
      </View>
      {bio ? <Text selectable>{bio}</Text> : null}
      {skills.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {skills.map((skill) => (
            <Badge key={skill} label={skill} />
          ))}
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">{actions}</View>
      <CvButton profile={profile} />
    </View>
  );
}

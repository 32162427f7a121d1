import { getCountryName } from '@eloba/contract/countries';
import type { Group } from '@eloba/contract/groups';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { usePreference } from '@/hooks/common/use-preference';
import { formatMemberCount } from '@/lib/groups/format-member-count';
import { Cover } from './cover';
import { GroupAvatar } from './group-avatar';
import { JoinButton } from './join-button';
import { LeaveButton } from './leave-button';

export function GroupHeader({ group }: { group: Group }) {
  const { t } = useTranslation();
  const language = usePreference('language');
  return (
    <>
      <Cover image={group.cover} seed={group.name} className="aspect-[2] w-full rounded-b-[32px]" />
      <View className="gap-2.5 px-gutter pb-2">
        <View className="-mt-12 flex-row items-start justify-between">
          <View className="rounded-full bg-background p-1">
            <GroupAvatar city={group} size={96} />
          </View>
          <View className="mt-15">
            {group.membership ? <LeaveButton group={group} /> : <JoinButton group={group} />}
          </View>
        </View>
        <Text role="heading" variant="display">
          {group.names[language]}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          <Badge icon="location-outline" label={getCountryName(group.countryCode, language)} />
          <Badge icon="people-outline" label={formatMemberCount(group.memberCount)} />
          {group.membership?.role === 'admin' && (
            <Badge icon="shield-checkmark-outline" label={t('groups.adminRole')} />
          )}
        </View>
        {group.membership && (
          <Button
            isCompact
            className="mt-1"
            icon="chatbubbles-outline"
            label={t('groups.chat')}
            onPress={() => router.push(`/chats/${group.id}`)}
          />
        )}
      </View>
    </>
  );
}

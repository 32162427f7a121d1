import { getCountryName } from '@eloba/contract/countries';
import type { Group } from '@eloba/contract/groups';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { usePreference } from '@/hooks/common/use-preference';
import { formatNumber } from '@/lib/format-number';
import { formatMemberCount } from '@/lib/groups/format-member-count';
import { GroupAvatar } from './group-avatar';
import { JoinButton } from './join-button';

export const GroupCard = memo(function GroupCard({ group }: { group: Group }) {
  const { t } = useTranslation();
  const language = usePreference('language');
  const country = getCountryName(group.countryCode, language);
  const distance = formatNumber(group.distanceKm);

  return (
    <Card className="flex-row items-center gap-2 px-3 py-3">
      <Touchable
        className="flex-1 flex-row items-center gap-3"
        onPress={() => router.push(`/groups/${group.id}`)}
      >
        <GroupAvatar city={group} size={48} />
        <View className="flex-1">
          <Text variant="rowTitle">{group.names[language]}</Text>
          <Text variant="caption" tone="muted">
            {group.distanceKm > 0 ? t('groups.countryAndDistance', { country, distance }) : country}
          </Text>
          {group.memberCount > 0 && (
            <Text variant="caption" tone="accent">
              {formatMemberCount(group.memberCount)}
            </Text>
          )}
        </View>
        {group.membership && (
          <View>
            <Badge icon="checkmark" label={t('groups.joined')} />
          </View>
        )}
      </Touchable>
      {!group.membership && <JoinButton group={group} />}
    </Card>
  );
});

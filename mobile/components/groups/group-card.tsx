import { getCountryName } from '@eloba/contract/countries';
import type { Group } from '@eloba/contract/groups';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { IconCircle } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { usePreference } from '@/hooks/common/use-preference';
import { formatNumber } from '@/lib/format-number';
import { formatMemberCount } from '@/lib/groups/format-member-count';
import { GroupAvatar } from './group-avatar';
import { JoinButton } from './join-button';

// Below this width, a labelled button would force long city names to break inside a word.
const MIN_WIDTH_FOR_LABEL = 360;

export const GroupCard = memo(function GroupCard({ group }: { group: Group }) {
  const { t } = useTranslation();
  const language = usePreference('language');
  const { width, fontScale } = useWindowDimensions();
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
          <View role="img" aria-label={t('groups.joined')}>
            <IconCircle name="checkmark" />
          </View>
        )}
      </Touchable>
      {!group.membership && (
        <JoinButton group={group} isIconOnly={width / fontScale < MIN_WIDTH_FOR_LABEL} />
      )}
    </Card>
  );
});

import type { Mission } from '@eloba/contract/missions';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatLongDate } from '@/lib/format-time';

/** How old an entry is, and whether a moderator has checked it. */
export function MissionStatus({ mission: { checkedAt, updatedAt } }: { mission: Mission }) {
  const { t } = useTranslation();
  const tone = checkedAt ? 'accent' : 'muted';
  return (
    <View className="flex-row gap-2">
      <Icon name={checkedAt ? 'shield-checkmark' : 'help-circle-outline'} size={16} tone={tone} />
      <View className="flex-1">
        <Text variant="caption" tone={tone} className="font-semibold">
          {checkedAt
            ? t('missions.checkedOn', { date: formatLongDate(checkedAt) })
            : t('missions.notChecked')}
        </Text>
        <Text variant="caption" tone="muted">
          {updatedAt
            ? t('missions.datedOn', { date: formatLongDate(updatedAt) })
            : t('missions.undated')}
        </Text>
      </View>
    </View>
  );
}

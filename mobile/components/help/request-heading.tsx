import type { HelpRequest, HelpUrgency } from '@eloba/contract/help';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { IconCircle } from '@/components/ui/icon';
import { Text, type Tone } from '@/components/ui/text';
import { formatTimeAgo } from '@/lib/format-time';
import { isOpenCritical } from '@/lib/help/urgency';
import { CATEGORY_ICONS } from './category-icons';

const URGENCY_TONES: Record<HelpUrgency, Tone> = {
  low: 'accent',
  high: 'warning',
  critical: 'danger',
};

export function RequestHeading({ request }: { request: HelpRequest }) {
  const { t } = useTranslation();
  const { category, urgency, status } = request;
  return (
    <View className="flex-row items-center gap-3">
      <IconCircle
        name={CATEGORY_ICONS[category]}
        size={44}
        tone={isOpenCritical(request) ? 'danger' : 'accent'}
      />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="rowTitle" className="font-bold">
            {t(`help.categories.${category}`)}
          </Text>
          {status === 'open' ? (
            <Badge label={t(`help.urgencies.${urgency}`)} tone={URGENCY_TONES[urgency]} />
          ) : (
            <Badge label={t(`help.statuses.${status}`)} tone="muted" />
          )}
        </View>
        <Text variant="caption" tone="muted">
          {formatTimeAgo(request.createdAt)}
        </Text>
      </View>
    </View>
  );
}

import type { HelpRequest } from '@eloba/contract/help';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatLocation, type SearchOrigin } from '@/lib/help/format-location';

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} size={16} tone="muted" />
      <Text variant="caption" tone="muted" className="shrink">
        {text}
      </Text>
    </View>
  );
}

export function RequestFacts({ request, origin }: { request: HelpRequest; origin?: SearchOrigin }) {
  const { t } = useTranslation();
  const { offerCount, viewCount } = request;
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      <Fact icon="location-outline" text={formatLocation(request, origin)} />
      {viewCount !== null && (
        <Fact icon="eye-outline" text={t('help.viewCount', { count: viewCount })} />
      )}
      {offerCount > 0 && (
        <Fact icon="people-outline" text={t('help.offerCount', { count: offerCount })} />
      )}
    </View>
  );
}

import { getCountryName } from '@eloba/contract/countries';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { usePreference } from '@/hooks/common/use-preference';
import { listPrimaryEmergencyNumbers } from '@/lib/missions/emergency-numbers';
import { EmergencyNumbers } from './emergency-numbers';

/** A country's emergency number, with a `message` that says when to call it. */
export function EmergencyCallCard({
  countryCode,
  message,
}: {
  countryCode: string;
  message: string;
}) {
  const { t } = useTranslation();
  const country = getCountryName(countryCode, usePreference('language'));
  return (
    <Card className="border-danger bg-danger-tint">
      <View className="gap-1">
        <Text variant="label" tone="danger">
          {t('missions.countryServices', { country })}
        </Text>
        <Text>{message}</Text>
      </View>
      <EmergencyNumbers numbers={listPrimaryEmergencyNumbers(countryCode)} />
    </Card>
  );
}

import type { Mission } from '@eloba/contract/missions';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { openLink } from '@/lib/open-link';
import { openDialer, openDirections } from '@/lib/system-apps';
import { showErrorToast } from '@/lib/toast';

function ActionButton(props: ButtonProps) {
  return <Button variant="tinted" isCompact className="max-w-full grow" {...props} />;
}

export function MissionActions({ mission }: { mission: Mission }) {
  const { t } = useTranslation();
  const { phone, emergencyPhone, website } = mission;
  return (
    <View className="flex-row flex-wrap gap-2">
      {phone ? (
        <ActionButton
          variant="primary"
          icon="call-outline"
          label={t('missions.call')}
          accessibilityLabel={t('missions.callNumber', { phone })}
          onPress={() => openDialer(phone)}
        />
      ) : (
        <Text variant="caption" tone="warning" className="w-full font-semibold">
          {t('missions.noPhone')}
        </Text>
      )}
      {emergencyPhone && (
        <ActionButton
          variant="danger"
          icon="call"
          label={t('missions.fields.emergencyPhone')}
          onPress={() => openDialer(emergencyPhone)}
        />
      )}
      {!phone && website && (
        <ActionButton
          icon="globe-outline"
          label={t('missions.fields.website')}
          onPress={() => openLink(website).catch(showErrorToast)}
        />
      )}
      {mission.coordPrecision === 'site' && (
        <ActionButton
          icon="navigate-outline"
          label={t('missions.directions')}
          onPress={() => openDirections(mission)}
        />
      )}
    </View>
  );
}

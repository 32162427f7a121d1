import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { EmergencyNumber } from '@/lib/missions/emergency-numbers';
import { openDialer } from '@/lib/system-apps';

function EmergencyCallButton({ phone, services }: EmergencyNumber) {
  const { t } = useTranslation();
  const isGeneral = services.includes('general');
  const tone = isGeneral ? 'onDanger' : 'danger';
  const serviceNames = services.map((service) => t(`missions.services.${service}`));
  const [firstName, ...otherNames] = serviceNames;
  const nameTone = isGeneral ? tone : 'default';
  return (
    <Touchable
      aria-label={`${t('missions.callNumber', { phone })}: ${serviceNames.join(', ')}`}
      onPress={() => openDialer(phone)}
      className={`min-h-16 flex-row items-center gap-3 rounded-row border border-danger px-4 py-2 ${isGeneral ? 'bg-danger' : 'bg-surface'}`}
    >
      <Text variant="display" tone={tone} className="min-w-14">
        {phone}
      </Text>
      <View className="flex-1">
        <Text variant="label" tone={nameTone}>
          {firstName}
        </Text>
        {otherNames.length > 0 && (
          <Text variant="caption" tone={nameTone}>
            {otherNames.join(' · ')}
          </Text>
        )}
      </View>
      <Icon name="call" size={24} tone={tone} />
    </Touchable>
  );
}

export function EmergencyNumbers({ numbers }: { numbers: EmergencyNumber[] }) {
  const { t } = useTranslation();
  if (numbers.length === 0)
    return <Notice tone="warning" message={t('missions.noEmergencyNumber')} />;
  return (
    <View className="gap-2">
      {numbers.map((number) => (
        <EmergencyCallButton key={number.phone} {...number} />
      ))}
    </View>
  );
}

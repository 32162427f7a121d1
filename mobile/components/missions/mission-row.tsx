import { getCountryName } from '@eloba/contract/countries';
import type { Mission } from '@eloba/contract/missions';
import { useTranslation } from 'react-i18next';
import { Row, type RowProps } from '@/components/ui/row';
import { usePreference } from '@/hooks/common/use-preference';

type MissionRowProps = { mission: Mission } & Pick<RowProps, 'onPress' | 'trailing'>;

export function MissionRow({ mission, ...rowProps }: MissionRowProps) {
  const { t } = useTranslation();
  const language = usePreference('language');
  return (
    <Row
      icon={mission.type === 'embassy' ? 'flag-outline' : 'business-outline'}
      title={getCountryName(mission.countryCode, language)}
      subtitle={`${mission.cityNames[language]} · ${t(`missions.types.${mission.type}`)}`}
      {...rowProps}
    />
  );
}

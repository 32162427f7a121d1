import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/screen';
import { useCurrentCountry } from '@/hooks/missions/use-current-country';
import { useDirectory } from '@/hooks/missions/use-directory';
import { MissionCard } from './mission-card';
import { MissionList } from './mission-list';

export function MissionsScreen() {
  const { t } = useTranslation();
  const missions = useDirectory();
  const { countryCode } = useCurrentCountry();
  return (
    <Screen title={t('common.menu.missions.title')}>
      {missions && (
        <MissionList
          missions={missions}
          getPriority={(mission) => Number(mission.countryCode === countryCode)}
          ItemComponent={MissionCard}
        />
      )}
    </Screen>
  );
}

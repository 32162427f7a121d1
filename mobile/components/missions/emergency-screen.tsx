import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/screen';
import { CountrySelect } from '@/components/form/country-field';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { usePosition } from '@/hooks/common/use-position';
import { useCurrentCountry } from '@/hooks/missions/use-current-country';
import { listEmergencyNumbers } from '@/lib/missions/emergency-numbers';
import { buildEmergencyMessage } from '@/lib/missions/trusted-contact';
import { DataCredits } from './data-credits';
import { EmergencyNumbers } from './emergency-numbers';
import { NearestMission } from './nearest-mission';
import { TrustedContactCard } from './trusted-contact-card';

export function EmergencyScreen() {
  const { t } = useTranslation();
  const { countryCode, chooseCountry } = useCurrentCountry();
  const { position, isLocating, requestPosition } = usePosition();
  const isAbroad = countryCode !== undefined && countryCode !== 'AZ';

  return (
    <Screen title={t('common.menu.emergency.title')} isScrollable>
      <CountrySelect
        label={t('missions.currentCountry')}
        countryCode={countryCode}
        onChange={chooseCountry}
      />
      {countryCode ? (
        <EmergencyNumbers numbers={listEmergencyNumbers(countryCode)} />
      ) : (
        <Notice tone="warning" message={t('missions.chooseCountry')} />
      )}
      {isAbroad && <NearestMission countryCode={countryCode} position={position} />}
      <TrustedContactCard message={buildEmergencyMessage(countryCode, position)} />
      {!position && (
        <Button
          variant="outline"
          icon="locate-outline"
          label={t('help.useLocation')}
          isLoading={isLocating}
          onPress={requestPosition}
        />
      )}
      <Button
        variant="outline"
        icon="business-outline"
        label={t('common.menu.missions.title')}
        onPress={() => router.push('/missions')}
      />
      <DataCredits />
    </Screen>
  );
}

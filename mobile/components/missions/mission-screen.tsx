import type { Mission } from '@eloba/contract/missions';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '@/components/app/not-found-screen';
import { Screen } from '@/components/common/screen';
import { IconCircle, type IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useDirectory } from '@/hooks/missions/use-directory';
import { copyText } from '@/lib/copy-text';
import { openLink } from '@/lib/open-link';
import { openDialer } from '@/lib/system-apps';
import { showErrorToast } from '@/lib/toast';
import { EmergencyCallCard } from './emergency-call-card';
import { MissionCard } from './mission-card';

const URL_SCHEME_OR_TRAILING_SLASH = /^https?:\/\/|\/$/g;

interface DetailRowProps {
  mission: Mission;
  name: 'address' | 'phone' | 'emergencyPhone' | 'hours' | 'email' | 'website';
  icon: IconName;
  onPress?(value: string): void;
}

function DetailRow({ mission, name, icon, onPress }: DetailRowProps) {
  const { t } = useTranslation();
  const value = mission[name];
  return (
    <Row
      leading={<IconCircle name={icon} tone={value ? 'accent' : 'muted'} />}
      title={value?.replace(URL_SCHEME_OR_TRAILING_SLASH, '') ?? t('missions.notOnRecord')}
      subtitle={t(`missions.fields.${name}`)}
      onPress={value && onPress ? () => onPress(value) : undefined}
    />
  );
}

export function MissionScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const missions = useDirectory();
  if (!missions) return null;
  const mission = missions.find((candidate) => candidate.id === id);
  if (!mission) return <NotFoundScreen />;

  const openUrl = (url: string) => openLink(url).catch(showErrorToast);

  return (
    <Screen title={t(`missions.titles.${mission.type}`)} isScrollable>
      <MissionCard mission={mission} isHeading />
      <Section>
        <DetailRow mission={mission} name="address" icon="location-outline" onPress={copyText} />
        <DetailRow mission={mission} name="phone" icon="call-outline" onPress={openDialer} />
        <DetailRow mission={mission} name="hours" icon="time-outline" />
        <DetailRow
          mission={mission}
          name="email"
          icon="mail-outline"
          onPress={(email) => openUrl(`mailto:${email}`)}
        />
        <DetailRow mission={mission} name="website" icon="globe-outline" onPress={openUrl} />
        <DetailRow
          mission={mission}
          name="emergencyPhone"
          icon="medkit-outline"
          onPress={openDialer}
        />
      </Section>
      {!mission.emergencyPhone && (
        <EmergencyCallCard
          countryCode={mission.countryCode}
          message={t('missions.hostNumberHint')}
        />
      )}
      {mission.coordPrecision === 'city-centre' && <Notice message={t('missions.noDirections')} />}
      <Notice message={t('missions.unofficial')} />
    </Screen>
  );
}

import type { Coordinates } from '@eloba/contract/coordinates';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Eyebrow } from '@/components/ui/eyebrow';
import { Notice } from '@/components/ui/notice';
import { useDirectory } from '@/hooks/missions/use-directory';
import { guessPosition } from '@/lib/missions/device-region';
import { findNearestMission } from '@/lib/missions/directory';
import { useAppSelector } from '@/store/hooks';
import { selectAccount } from '@/store/slices/session';
import { MissionCard } from './mission-card';

interface NearestMissionProps {
  countryCode: string;
  position: Coordinates | null;
}

export function NearestMission({ countryCode, position }: NearestMissionProps) {
  const { t } = useTranslation();
  const missions = useDirectory();
  const homeCity = useAppSelector(selectAccount)?.homeCity;
  if (!missions) return null;

  const assumedPosition =
    homeCity?.countryCode === countryCode ? homeCity : guessPosition(countryCode);
  const mission = findNearestMission(missions, countryCode, position ?? assumedPosition);
  return (
    <View className="gap-2">
      <Eyebrow text={t('missions.nearest')} tone="muted" />
      {mission?.countryCode !== countryCode && <Notice message={t('missions.noneInCountry')} />}
      {mission && <MissionCard mission={mission} />}
    </View>
  );
}

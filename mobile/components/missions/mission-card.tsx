import type { Mission } from '@eloba/contract/missions';
import { router } from 'expo-router';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { MissionActions } from './mission-actions';
import { MissionRow } from './mission-row';
import { MissionStatus } from './mission-status';

interface MissionCardProps {
  mission: Mission;
  /** Set on the mission's own screen, where the details follow the card. */
  isHeading?: boolean;
}

export function MissionCard({ mission, isHeading }: MissionCardProps) {
  const openMission = () => router.push(`/missions/${mission.id}`);
  const contactLines = [mission.address, mission.phone].filter(Boolean);
  return (
    <Card className="gap-2.5 pt-2">
      <MissionRow mission={mission} onPress={isHeading ? undefined : openMission} />
      {!isHeading && contactLines.length > 0 && <Text selectable>{contactLines.join('\n')}</Text>}
      <MissionActions mission={mission} />
      <MissionStatus mission={mission} />
    </Card>
  );
}

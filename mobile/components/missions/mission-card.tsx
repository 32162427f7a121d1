import type { Mission } from '@eloba/contract/missions';
import { router } from 'expo-router';
import { Card } from '@/components/ui/card';
import { MissionActions } from './mission-actions';
import { MissionRow } from './mission-row';
import { MissionStatus } from './mission-status';

export function MissionCard({ mission, hasLink = true }: { mission: Mission; hasLink?: boolean }) {
  const openMission = () => router.push(`/missions/${mission.id}`);
  return (
    <Card className="gap-2.5 pt-2">
      <MissionRow mission={mission} onPress={hasLink ? openMission : undefined} />
      <MissionActions mission={mission} />
      <MissionStatus mission={mission} />
    </Card>
  );
}

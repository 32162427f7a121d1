import type { CommunityEvent } from '@eloba/contract/events';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/common/use-account';
import { getEventPhase } from '@/lib/events/event-time';

export function AttendanceCard({ event }: { event: CommunityEvent }) {
  const { t } = useTranslation();
  const isOrganizer = useAccount().id === event.organizer.id;
  const { goingCount, waitlistCount, capacity } = event;
  const attendance =
    capacity === null
      ? t('events.goingCount', { count: goingCount })
      : t('events.goingOfCapacity', { goingCount, capacity });

  function describeAvailability(): string {
    if (capacity === null) return t('events.noLimit');
    if (goingCount < capacity) return t('events.seatsLeft', { count: capacity - goingCount });
    return waitlistCount > 0 ? t('events.fullWithWaitlist', { waitlistCount }) : t('events.full');
  }

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="rowTitle">{attendance}</Text>
        {getEventPhase(event) === 'open' && (
          <Text variant="caption" tone="muted">
            {describeAvailability()}
          </Text>
        )}
      </View>
      {capacity !== null && <ProgressBar fraction={goingCount / capacity} label={attendance} />}
      {isOrganizer && (
        <Button
          isCompact
          variant="tinted"
          icon="people-outline"
          label={t('events.seeAttendees')}
          onPress={() => router.push(`/events/${event.id}/attendees`)}
        />
      )}
    </Card>
  );
}

import type { CommunityEvent } from '@eloba/contract/events';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { usePreference } from '@/hooks/common/use-preference';
import { formatWeekday } from '@/lib/events/event-time';
import { formatClockTime } from '@/lib/format-time';
import { DateTile } from './date-tile';
import { EventCover } from './event-cover';

function StatusBadge({ event }: { event: CommunityEvent }) {
  const { t } = useTranslation();
  if (event.status === 'cancelled') return <Badge tone="danger" label={t('events.cancelled')} />;
  if (event.rsvpState === 'going')
    return <Badge icon="checkmark" label={t('events.youAreGoing')} />;
  if (event.rsvpState === 'waitlist')
    return <Badge tone="warning" label={t('events.onWaitlist')} />;
  if (event.goingCount === event.capacity) return <Badge tone="muted" label={t('events.full')} />;
  if (event.goingCount === 0) return null;
  return (
    <Badge
      tone="muted"
      icon="people-outline"
      label={t('events.goingCount', { count: event.goingCount })}
    />
  );
}

interface EventCardProps {
  event: CommunityEvent;
  className?: string;
}

export const EventCard = memo(function EventCard({ event, className = '' }: EventCardProps) {
  const cityName = event.city.names[usePreference('language')];
  return (
    <Card
      className={`gap-0 overflow-hidden px-0 py-0 ${className}`}
      onPress={() => router.push(`/events/${event.id}`)}
    >
      <EventCover event={event} isCompact />
      <View className="flex-row gap-3 p-3">
        <DateTile time={event.startsAt} />
        <View className="flex-1 gap-1">
          <Text variant="rowTitle" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="caption" tone="muted">
            {`${formatWeekday(event.startsAt)}, ${formatClockTime(event.startsAt)} · ${cityName}`}
          </Text>
          <StatusBadge event={event} />
        </View>
      </View>
    </Card>
  );
});

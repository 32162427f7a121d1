import type { CommunityEvent } from '@eloba/contract/events';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getVisibleData, QueryPlaceholder } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useLiveEvent } from '@/hooks/events/use-live-events';
import { getEventPhase } from '@/lib/events/event-time';
import { AttendanceCard } from './attendance-card';
import { CalendarButton } from './calendar-button';
import { DateTile } from './date-tile';
import { EventCover } from './event-cover';
import { EventHosts, EventTimeAndVenue } from './event-details';
import { EventMenu } from './event-menu';
import { RsvpBar } from './rsvp-bar';

function EventContent({ event }: { event: CommunityEvent }) {
  const { t } = useTranslation();
  const phase = getEventPhase(event);
  return (
    <>
      {phase !== 'open' && <Notice tone="warning" message={t(`errors.event_${phase}`)} />}
      <EventCover event={event} />
      <View className="flex-row items-center gap-3">
        <DateTile time={event.startsAt} />
        <Text role="heading" variant="title" className="flex-1">
          {event.title}
        </Text>
      </View>
      <EventTimeAndVenue event={event} />
      <AttendanceCard event={event} />
      {phase === 'open' && <CalendarButton eventId={event.id} />}
      {event.description !== '' && (
        <Card className="gap-2">
          <Text role="heading" variant="rowTitle">
            {t('events.about')}
          </Text>
          <Text selectable>{event.description}</Text>
        </Card>
      )}
      <EventHosts event={event} />
    </>
  );
}

export function EventScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLiveEvent(id);
  const event = getVisibleData(query);
  return (
    <Screen
      isScrollable
      title={t('events.event')}
      actions={event && <EventMenu event={event} />}
      footer={event && getEventPhase(event) === 'open' && <RsvpBar event={event} />}
    >
      {event ? <EventContent event={event} /> : <QueryPlaceholder query={query} />}
    </Screen>
  );
}

import type { CommunityEvent } from '@eloba/contract/events';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { GroupAvatar } from '@/components/groups/group-avatar';
import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { usePreference } from '@/hooks/common/use-preference';
import { copyText } from '@/lib/copy-text';
import { formatEventTimes, getViewerTimes } from '@/lib/events/event-time';

export function EventTimeAndVenue({ event }: { event: CommunityEvent }) {
  const { t } = useTranslation();
  const cityName = event.city.names[usePreference('language')];
  const viewerTimes = formatEventTimes(getViewerTimes(event));
  const venueTimes = formatEventTimes(event);
  const isSameDay = viewerTimes.day === venueTimes.day;
  const isSameTime = isSameDay && viewerTimes.hours === venueTimes.hours;

  return (
    <Section>
      <Row
        icon="time-outline"
        title={isSameTime ? viewerTimes.hours : t('events.viewerTime', viewerTimes)}
        subtitle={viewerTimes.day}
      />
      {!isSameTime && (
        <Row
          icon="globe-outline"
          title={t('events.venueTime', venueTimes)}
          subtitle={isSameDay ? undefined : venueTimes.day}
        />
      )}
      <Row
        icon="location-outline"
        title={event.venue}
        subtitle={cityName}
        trailing={
          <IconButton
            icon="copy-outline"
            label={t('events.copyVenue')}
            tone="muted"
            size={32}
            isPlain
            onPress={() => copyText(`${event.venue}, ${cityName}`)}
          />
        }
      />
    </Section>
  );
}

export function EventHosts({ event: { organizer, city } }: { event: CommunityEvent }) {
  const { t } = useTranslation();
  const language = usePreference('language');
  return (
    <Section>
      <Row
        leading={<Avatar name={organizer.displayName} url={organizer.avatarUrl} size={40} />}
        title={organizer.displayName}
        subtitle={t('events.organizer')}
        onPress={() => router.push(`/people/${organizer.id}`)}
      />
      <Row
        leading={<GroupAvatar city={city} size={40} />}
        title={city.names[language]}
        subtitle={t('groups.cityGroup')}
        onPress={() => router.push(`/groups/${city.id}`)}
      />
    </Section>
  );
}

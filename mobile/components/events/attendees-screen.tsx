import type { ActiveRsvpState } from '@eloba/contract/events';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { PersonRow } from '@/components/people/person-row';
import { PillSwitch } from '@/components/ui/pill-switch';
import { useGetEventQuery, useListAttendeesInfiniteQuery } from '@/store/api/events-api';

export function AttendeesScreen() {
  const { t } = useTranslation();
  const { id: eventId } = useLocalSearchParams<{ id: string }>();
  const [state, setState] = useState<ActiveRsvpState>('going');
  const { goingCount = 0, waitlistCount = 0 } = useGetEventQuery(eventId).currentData ?? {};
  const query = useListAttendeesInfiniteQuery({ eventId, state });

  return (
    <Screen title={t('events.attendees.title')}>
      <View className="px-gutter pb-1">
        <PillSwitch<ActiveRsvpState>
          value={state}
          onChange={setState}
          options={[
            { value: 'going', label: t('events.attendees.going.tab', { goingCount }) },
            { value: 'waitlist', label: t('events.attendees.waitlist.tab', { waitlistCount }) },
          ]}
        />
      </View>
      <PagedList
        key={state}
        query={query}
        empty={{
          icon: 'people-outline',
          title: t(`events.attendees.${state}.emptyTitle`),
          message: t(`events.attendees.${state}.emptyMessage`),
        }}
        renderItem={({ item }) => <PersonRow user={item} />}
      />
    </Screen>
  );
}

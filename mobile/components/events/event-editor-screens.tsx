import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/common/query-screen';
import { useGetEventQuery } from '@/store/api/events-api';
import { useGetGroupQuery } from '@/store/api/groups-api';
import { EventForm } from './event-form';

export function NewEventScreen() {
  const { t } = useTranslation();
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const title = t('events.new');
  return (
    <QueryScreen title={title} query={useGetGroupQuery(groupId)}>
      {(group) => <EventForm title={title} city={group} />}
    </QueryScreen>
  );
}

export function EditEventScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = t('events.edit');
  return (
    <QueryScreen title={title} query={useGetEventQuery(id)}>
      {(event) => <EventForm title={title} city={event.city} event={event} />}
    </QueryScreen>
  );
}

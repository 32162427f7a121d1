import type { City } from '@eloba/contract/cities';
import {
  type CommunityEvent,
  EVENT_KINDS,
  MAX_EVENT_DESCRIPTION_LENGTH,
  MAX_EVENT_TITLE_LENGTH,
} from '@eloba/contract/events';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/screen';
import { ChoiceField } from '@/components/form/choice-field';
import { PhotoField } from '@/components/form/photo-field';
import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { usePreference } from '@/hooks/common/use-preference';
import { useEventForm } from '@/hooks/events/use-event-form';
import { showErrorToast } from '@/lib/toast';
import { ScheduleFields } from './schedule-fields';

interface EventFormProps {
  title: string;
  city: City;
  /** The event to edit. Without it the form creates one. */
  event?: CommunityEvent;
}

export function EventForm({ title, city, event }: EventFormProps) {
  const { t } = useTranslation();
  const cityName = city.names[usePreference('language')];
  const { control, isDirty, discardDraft, ...formState } = useEventForm(city.id, event);
  const kindOptions = EVENT_KINDS.map((value) => ({ value, label: t(`events.kinds.${value}`) }));
  const submitLabel = t(event ? 'common.save' : 'events.form.publish');

  return (
    <Screen
      isScrollable
      title={title}
      footer={<SubmitButton label={submitLabel} formState={formState} />}
    >
      <TextField
        control={control}
        name="title"
        label={t('events.form.title')}
        maxCharacters={MAX_EVENT_TITLE_LENGTH}
      />
      <ChoiceField
        control={control}
        name="kind"
        label={t('events.form.kind')}
        options={kindOptions}
      />
      <ScheduleFields
        control={control}
        zoneName={event && event.tz !== city.timeZone ? event.tz : cityName}
      />
      <TextField
        control={control}
        name="venue"
        label={t('events.form.venue')}
        hint={t('events.form.venueHint')}
      />
      <TextField
        control={control}
        name="capacity"
        label={t('events.form.capacity')}
        hint={t('events.form.capacityHint')}
        keyboardType="number-pad"
        isOptional
      />
      <TextField
        control={control}
        name="description"
        label={t('events.form.description')}
        maxCharacters={MAX_EVENT_DESCRIPTION_LENGTH}
        multiline
        isOptional
      />
      <PhotoField
        control={control}
        name="cover"
        shape="cover"
        label={t('groups.cover')}
        hint={t('groups.coverHint')}
        isOptional
      />
      {isDirty && (
        <Button
          variant="ghost"
          label={t('events.form.discard')}
          onPress={() => discardDraft().catch(showErrorToast)}
        />
      )}
    </Screen>
  );
}

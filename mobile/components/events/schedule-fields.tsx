import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/form/date-time-field';
import { SwitchField } from '@/components/form/switch-field';
import type { EventFormOutput, EventFormValues } from '@/schema/event.schema';

interface ScheduleFieldsProps {
  control: Control<EventFormValues, unknown, EventFormOutput>;
  /** Names the zone in which the times are entered. */
  zoneName: string;
}

export function ScheduleFields({ control, zoneName }: ScheduleFieldsProps) {
  const { t } = useTranslation();
  const hasEnd = useWatch({ control, name: 'hasEnd' });
  return (
    <>
      <DateTimeField
        control={control}
        name="startDate"
        mode="date"
        label={t('events.form.startDate')}
      />
      <DateTimeField
        control={control}
        name="startTime"
        mode="time"
        label={t('events.form.startTime')}
        hint={t('events.form.zoneHint', { zoneName })}
      />
      <SwitchField control={control} name="hasEnd" label={t('events.form.hasEnd')} />
      {hasEnd && (
        <>
          <DateTimeField
            control={control}
            name="endTime"
            mode="time"
            label={t('events.form.endTime')}
          />
          <DateTimeField
            control={control}
            name="endDate"
            mode="date"
            label={t('events.form.endDate')}
            hint={t('events.form.endDateHint')}
            isOptional
          />
        </>
      )}
    </>
  );
}

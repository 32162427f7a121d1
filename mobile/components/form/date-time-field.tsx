import dayjs from 'dayjs';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { formatLongDate } from '@/lib/format-time';
import { getServices } from '@/lib/services';
import { type FormFieldProps, PickerField } from './field';

/** Its value is `YYYY-MM-DD` in date mode and `HH:mm` in time mode, or empty. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  mode,
  ...labelProps
}: FormFieldProps<Values> & { mode: 'date' | 'time' }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const { DateTimePicker } = getServices();
  const value: string = field.value ?? '';
  const isDate = mode === 'date';

  return (
    <>
      <PickerField
        {...labelProps}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        valueText={value && isDate ? formatLongDate(value) : value}
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
      />
      {labelProps.isOptional && value !== '' && (
        <Button
          isCompact
          variant="ghost"
          className="-my-3 self-end"
          label={t('common.clear')}
          onPress={() => field.onChange('')}
        />
      )}
      {isOpen && (
        <DateTimePicker
          mode={mode}
          label={labelProps.label}
          value={value || dayjs().format(isDate ? 'YYYY-MM-DD' : 'HH:00')}
          onDismiss={() => setIsOpen(false)}
          onConfirm={(confirmedValue) => {
            setIsOpen(false);
            field.onChange(confirmedValue);
          }}
        />
      )}
    </>
  );
}

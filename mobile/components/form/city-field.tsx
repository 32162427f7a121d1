import type { City } from '@eloba/contract/cities';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { CitySheet } from '@/components/common/city-sheet';
import { usePreference } from '@/hooks/common/use-preference';
import { type FormFieldProps, PickerField } from './field';

/** Its value is the whole `City`, so that a draft can show the name offline. */
export function CityField<Values extends FieldValues>({
  control,
  name,
  ...labelProps
}: FormFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const language = usePreference('language');
  const [isOpen, setIsOpen] = useState(false);
  const city: City | null | undefined = field.value;

  return (
    <>
      <PickerField
        {...labelProps}
        icon="location-outline"
        valueText={city?.names[language]}
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
      />
      <CitySheet
        title={labelProps.label}
        selectedId={city?.id}
        onSelect={field.onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

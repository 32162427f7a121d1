import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { OptionSheet } from '@/components/ui/option-sheet';
import type { Option } from '@/components/ui/options';
import { type FormFieldProps, PickerField } from './field';

/** Like `ChoiceField`, for options that are too many or too long for chips. */
export function SelectField<Values extends FieldValues>({
  control,
  name,
  options,
  ...labelProps
}: FormFieldProps<Values> & { options: readonly Option<unknown>[] }) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(({ value }) => value === field.value);

  return (
    <>
      <PickerField
        {...labelProps}
        icon={selectedOption?.icon ?? 'list-outline'}
        valueText={selectedOption?.label}
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={labelProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

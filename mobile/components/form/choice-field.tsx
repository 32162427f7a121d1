import { type FieldValues, useController } from 'react-hook-form';
import { ChipGroup } from '@/components/ui/chip';
import type { Option } from '@/components/ui/options';
import { Field, type FormFieldProps } from './field';

/** A second tap on the selected option clears an optional field. */
export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  options,
  ...labelProps
}: FormFieldProps<Values> & { options: readonly Option<unknown>[] }) {
  const { field, fieldState } = useController({ control, name });

  function selectOption(value: unknown) {
    field.onChange(labelProps.isOptional && value === field.value ? null : value);
  }

  return (
    <Field {...labelProps} error={fieldState.error}>
      <ChipGroup
        label={labelProps.label}
        options={options}
        value={field.value}
        onChange={selectOption}
      />
    </Field>
  );
}

import { type FieldValues, useController } from 'react-hook-form';
import { ChipGroup } from '@/components/ui/chip';
import type { Option } from '@/components/ui/options';
import { Field, type FormFieldProps } from './field';

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  options,
  ...labelProps
}: FormFieldProps<Values> & { options: readonly Option<unknown>[] }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...labelProps} error={fieldState.error}>
      <ChipGroup
        label={labelProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

import { type FieldValues, useController } from 'react-hook-form';
import type { IconName } from '@/components/ui/icon';
import { SwitchRow } from '@/components/ui/switch-row';
import type { FormFieldProps } from './field';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  icon,
}: FormFieldProps<Values> & { icon?: IconName }) {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      title={label}
      subtitle={hint}
      icon={icon}
      isOn={Boolean(field.value)}
      onChange={field.onChange}
    />
  );
}

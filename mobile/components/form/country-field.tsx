import { getCountryName } from '@eloba/contract/countries';
import { useState } from 'react';
import { type FieldError, type FieldValues, useController } from 'react-hook-form';
import { CountryPicker } from '@/components/common/country-picker';
import { Sheet } from '@/components/ui/sheet';
import { usePreference } from '@/hooks/common/use-preference';
import { type FieldLabelProps, type FormFieldProps, PickerField } from './field';

interface CountrySelectProps extends FieldLabelProps {
  countryCode?: string;
  onChange(countryCode: string): void;
  error?: FieldError;
}

export function CountrySelect({ countryCode, onChange, ...fieldProps }: CountrySelectProps) {
  const language = usePreference('language');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="flag-outline"
        valueText={countryCode && getCountryName(countryCode, language)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={fieldProps.label} height="86%" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <CountryPicker
          selectedCode={countryCode}
          onSelect={(selectedCode) => {
            onChange(selectedCode);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

export function CountryField<Values extends FieldValues>({
  control,
  name,
  ...labelProps
}: FormFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <CountrySelect
      {...labelProps}
      countryCode={field.value}
      onChange={field.onChange}
      error={fieldState.error}
    />
  );
}

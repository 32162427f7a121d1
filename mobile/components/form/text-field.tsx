import { countCharacters } from '@eloba/contract/text';
import { type FieldValues, useController } from 'react-hook-form';
import { Input, type InputProps } from '@/components/ui/input';
import { translateFieldError } from '@/lib/api/app-error';
import { Field, type FormFieldProps } from './field';

export interface TextFieldProps<Values extends FieldValues>
  extends FormFieldProps<Values>, InputProps {
  /** Shows a counter. The form's schema enforces the limit, so pasted text is never cut. */
  maxCharacters?: number;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
  maxCharacters,
  ...inputProps
}: TextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const text: string = field.value ?? '';
  const counter = maxCharacters ? `${countCharacters(text)}/${maxCharacters}` : undefined;
  return (
    <Field
      label={label}
      hint={hint}
      isOptional={isOptional}
      error={fieldState.error}
      counter={counter}
    >
      <Input
        ref={field.ref}
        label={label}
        accessibilityHint={fieldState.error ? translateFieldError(fieldState.error.message) : hint}
        value={text}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
}

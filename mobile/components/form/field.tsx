import type { ReactNode } from 'react';
import type { Control, FieldError, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { translateFieldError } from '@/lib/api/app-error';

export interface FieldLabelProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
}

export interface FormFieldProps<Values extends FieldValues> extends FieldLabelProps {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
}

interface FieldProps extends FieldLabelProps {
  error?: Pick<FieldError, 'message'>;
  /** Shown at the end of the label line. */
  counter?: string;
  children: ReactNode;
}

/** The label above a control, and its error or hint below. */
export function Field({ label, hint, isOptional, error, counter, children }: FieldProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-end gap-x-2">
        <Text variant="caption" className="max-w-full font-semibold">
          {label}
          {isOptional && <Text variant="caption" tone="muted">{` · ${t('common.optional')}`}</Text>}
        </Text>
        {counter ? (
          <Text variant="caption" tone="muted" className="ml-auto">
            {counter}
          </Text>
        ) : null}
      </View>
      {children}
      {error && (
        <Text role="alert" variant="caption" tone="danger">
          {translateFieldError(error.message)}
        </Text>
      )}
      {!error && hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface PickerFieldProps extends Omit<FieldProps, 'children'> {
  icon: IconName;
  valueText?: string;
  onPress(): void;
}

/** A field that looks like an input and opens a picker. */
export function PickerField({ icon, valueText, onPress, ...fieldProps }: PickerFieldProps) {
  const { t } = useTranslation();
  const text = valueText || t('common.choose');
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={onPress}
        className={`min-h-[50px] flex-row items-center gap-2 rounded-[14px] border bg-field px-3.5 py-2 ${fieldProps.error ? 'border-danger' : 'border-field-border'}`}
      >
        <Icon name={icon} />
        <Text tone={valueText ? 'default' : 'muted'} className="flex-1 text-[15px] leading-[21px]">
          {text}
        </Text>
        <Icon name="chevron-down" size={16} tone="muted" />
      </Touchable>
    </Field>
  );
}

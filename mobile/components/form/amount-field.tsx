import { parseAmount } from '@eloba/contract/amounts';
import type { Currency } from '@eloba/contract/common';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '@/lib/format-number';
import { TextField, type TextFieldProps } from './text-field';

/** A field for `amountTextSchema`. When the text has separators, it shows how it was read. */
export function AmountField<Values extends FieldValues>({
  currency,
  hint,
  ...fieldProps
}: TextFieldProps<Values> & { currency: Currency }) {
  const { t } = useTranslation();
  const text: string = useWatch({ control: fieldProps.control, name: fieldProps.name }) ?? '';
  const amount = /\D/.test(text) ? parseAmount(text) : null;
  const reading =
    amount === null ? undefined : t('common.readAs', { amount: formatMoney(amount, currency, 2) });
  return <TextField keyboardType="decimal-pad" hint={reading ?? hint} {...fieldProps} />;
}

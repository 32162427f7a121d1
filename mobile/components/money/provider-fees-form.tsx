import type { ProviderQuote } from '@eloba/contract/providers';
import { FOREIGN_CURRENCIES } from '@eloba/contract/rates';
import { randomUUID } from 'expo-crypto';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '@/components/form/amount-field';
import { ChoiceField } from '@/components/form/choice-field';
import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { useDraftForm } from '@/hooks/common/use-draft-form';
import { formatNumberInput } from '@/lib/format-number';
import { providerFeesFormSchema } from '@/schema/provider-fees.schema';
import { useCreateProviderMutation, useUpdateProviderMutation } from '@/store/api/money-api';

const CURRENCY_OPTIONS = FOREIGN_CURRENCIES.map((value) => ({ value, label: value }));

export function ProviderFeesForm({ quote, onSaved }: { quote?: ProviderQuote; onSaved(): void }) {
  const { t } = useTranslation();
  const [createProvider] = useCreateProviderMutation();
  const [updateProvider] = useUpdateProviderMutation();

  const { control, ...formState } = useDraftForm({
    schema: providerFeesFormSchema,
    defaultValues: {
      clientId: randomUUID(),
      provider: quote?.provider ?? '',
      sourceCurrency: quote?.sourceCurrency ?? 'USD',
      feeFixed: formatNumberInput(quote?.feeFixed),
      feePercent: formatNumberInput(quote?.feePercent),
      fxMarginPercent: formatNumberInput(quote?.fxMarginPercent),
    },
    draft: { key: `provider-fees/${quote?.id ?? 'new'}` },
    onSubmit: (values) =>
      (quote ? updateProvider({ ...values, id: quote.id }) : createProvider(values)).unwrap(),
    onSuccess: onSaved,
  });
  const currency = useWatch({ control, name: 'sourceCurrency' });

  return (
    <>
      <TextField control={control} name="provider" label={t('money.admin.provider')} />
      <ChoiceField
        control={control}
        name="sourceCurrency"
        label={t('money.sourceCurrency')}
        options={CURRENCY_OPTIONS}
      />
      <AmountField
        control={control}
        name="feeFixed"
        currency={currency}
        label={`${t('money.admin.feeFixed')}, ${currency}`}
      />
      <TextField
        control={control}
        name="feePercent"
        label={t('money.admin.feePercent')}
        keyboardType="decimal-pad"
      />
      <TextField
        control={control}
        name="fxMarginPercent"
        label={t('money.admin.fxMarginPercent')}
        hint={t('money.admin.marginHint')}
        keyboardType="decimal-pad"
      />
      <SubmitButton label={t('common.save')} formState={formState} />
    </>
  );
}

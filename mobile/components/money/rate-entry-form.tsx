import type { ForeignCurrency, RateSnapshot } from '@eloba/contract/rates';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { useDraftForm } from '@/hooks/common/use-draft-form';
import { requestConfirmation } from '@/lib/confirmation';
import { formatRate } from '@/lib/money/format-rate';
import { rateEntryFormSchema } from '@/schema/rate-entry.schema';
import { useEnterRateMutation } from '@/store/api/money-api';
import { RateAge } from './data-age';

// A larger change is usually a typing error, such as a price per 100 roubles.
const MAX_UNCONFIRMED_CHANGE = 0.1;

interface RateEntryFormProps {
  currency: ForeignCurrency;
  snapshot?: RateSnapshot;
  onSaved(): void;
}

export function RateEntryForm({ currency, snapshot, onSaved }: RateEntryFormProps) {
  const { t } = useTranslation();
  const [enterRate] = useEnterRateMutation();

  async function confirmChange(rate: number): Promise<boolean> {
    if (!snapshot || Math.abs(rate / snapshot.rate - 1) <= MAX_UNCONFIRMED_CHANGE) return true;
    return requestConfirmation({
      title: t('money.admin.largeChangeTitle'),
      message: t('money.admin.largeChangeMessage', {
        from: formatRate(snapshot.rate),
        to: formatRate(rate),
      }),
      confirmLabel: t('common.continue'),
    });
  }

  const { control, ...formState } = useDraftForm({
    schema: rateEntryFormSchema,
    defaultValues: { base: currency, rate: '', sourceName: '' },
    draft: { key: `rates/${currency}` },
    confirmSubmit: ({ rate }) => confirmChange(rate),
    onSubmit: (values) => enterRate(values).unwrap(),
    onSuccess: onSaved,
  });

  return (
    <>
      {snapshot && <RateAge snapshot={snapshot} />}
      <TextField
        control={control}
        name="rate"
        label={t('money.admin.rateLabel', { currency })}
        placeholder={snapshot && formatRate(snapshot.rate)}
        keyboardType="decimal-pad"
      />
      <TextField
        control={control}
        name="sourceName"
        label={t('money.admin.sourceName')}
        hint={t('money.admin.sourceHint')}
        isOptional
      />
      <SubmitButton label={t('common.save')} formState={formState} />
    </>
  );
}

import type { Currency } from '@eloba/contract/common';
import { estimateOffer } from '@eloba/contract/transfers';
import { useTranslation } from 'react-i18next';
import { AmountField } from '@/components/form/amount-field';
import { TextField } from '@/components/form/text-field';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { useCalculatorForm } from '@/hooks/money/use-calculator-form';
import { offerFormSchema } from '@/schema/transfer.schema';
import { EstimateSummary } from './estimate-summary';

interface QuoteCheckCardProps {
  amount: number;
  currency: Currency;
  midRate: number;
  /** What each available provider delivers for the same amount. */
  providerRecipients: number[];
}

export function QuoteCheckCard({
  amount,
  currency,
  midRate,
  providerRecipients,
}: QuoteCheckCardProps) {
  const { t } = useTranslation();
  const { control, values } = useCalculatorForm(offerFormSchema, { rate: '', fee: '' });
  const offer = amount > 0 && values?.rate ? { rate: values.rate, fee: values.fee ?? 0 } : null;
  const estimate = offer && estimateOffer(amount, midRate, offer);

  return (
    <Card>
      <Row
        icon="calculator-outline"
        title={t('money.quote.title')}
        subtitle={t('money.quote.subtitle')}
        className="-mt-2"
      />
      <TextField
        control={control}
        name="rate"
        label={t('money.quote.rate', { currency })}
        keyboardType="decimal-pad"
      />
      <AmountField
        control={control}
        name="fee"
        currency={currency}
        label={t('money.quote.fee', { currency })}
        hint={t('money.quote.feeHint')}
        isOptional
      />
      {offer && offer.rate > midRate && (
        <Notice tone="warning" message={t('money.quote.aboveMid')} />
      )}
      {offer && <EstimateSummary estimate={estimate} currency={currency} />}
      {estimate && providerRecipients.length > 0 && (
        <Badge
          icon="podium-outline"
          label={t('money.quote.rank', {
            rank: 1 + providerRecipients.filter((other) => other > estimate.recipient).length,
            total: 1 + providerRecipients.length,
          })}
        />
      )}
    </Card>
  );
}

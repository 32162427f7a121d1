import type { Currency } from '@eloba/contract/common';
import type { TransferEstimate } from '@eloba/contract/transfers';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { formatMoney } from '@/lib/format-number';
import { formatRate } from '@/lib/money/format-rate';
import { FigureList } from './figure-list';

interface EstimateSummaryProps {
  estimate: TransferEstimate | null;
  currency: Currency;
}

export function EstimateSummary({ estimate, currency }: EstimateSummaryProps) {
  const { t } = useTranslation();
  if (!estimate) {
    return <Notice tone="warning" title={t('money.notAvailable')} message={t('money.belowFees')} />;
  }
  return (
    <>
      <View accessible>
        <Text variant="caption" tone="muted">
          {t('money.recipientGets')}
        </Text>
        <Text variant="display" tone="accent">
          {formatMoney(estimate.recipient, 'AZN', 2)}
        </Text>
      </View>
      <FigureList
        figures={[
          [t('money.rate'), formatRate(estimate.rate)],
          [t('money.fee'), formatMoney(estimate.fee, currency, 2)],
          [t('money.hiddenCost'), formatMoney(estimate.hiddenCost, currency, 2)],
          [t('money.totalCost'), formatMoney(estimate.totalCost, currency, 2)],
        ]}
      />
    </>
  );
}

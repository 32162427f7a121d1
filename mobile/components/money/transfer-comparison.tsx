import { findRate, FOREIGN_CURRENCIES, type RateSnapshot } from '@eloba/contract/rates';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountField } from '@/components/form/amount-field';
import { MAX_HEADING_SCALES, Text } from '@/components/ui/text';
import { usePreference } from '@/hooks/common/use-preference';
import { useCalculatorForm } from '@/hooks/money/use-calculator-form';
import { formatRate } from '@/lib/money/format-rate';
import { transferFormSchema } from '@/schema/transfer.schema';
import { useAppDispatch } from '@/store/hooks';
import { preferencesChanged } from '@/store/slices/preferences';
import { CurrencySwitch } from './currency-switch';
import { RateAge } from './data-age';
import { MissingData } from './missing-data';
import { TransferResults } from './transfer-results';

export function TransferComparison({ snapshots }: { snapshots: RateSnapshot[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const base = usePreference('baseCurrency');
  const currency = base === 'AZN' ? 'USD' : base;
  const snapshot = findRate(snapshots, currency, 'AZN');
  const { control, values } = useCalculatorForm(transferFormSchema, { amount: '' });

  return (
    <>
      <CurrencySwitch
        label={t('money.sourceCurrency')}
        currencies={FOREIGN_CURRENCIES}
        value={currency}
        onChange={(baseCurrency) => dispatch(preferencesChanged({ baseCurrency }))}
      />
      <AmountField
        control={control}
        name="amount"
        currency={currency}
        label={`${t('money.youSend')}, ${currency}`}
        placeholder="0"
        maxFontSizeMultiplier={MAX_HEADING_SCALES.display}
        className="min-h-16 font-bold text-[28px]"
      />
      {snapshot ? (
        <>
          <View>
            <Text variant="label">
              {t('money.midRate', { currency, rate: formatRate(snapshot.rate) })}
            </Text>
            <RateAge snapshot={snapshot} />
          </View>
          <TransferResults amount={values?.amount ?? 0} snapshot={snapshot} />
        </>
      ) : (
        <MissingData kind="rates" />
      )}
    </>
  );
}

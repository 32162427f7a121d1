import { CURRENCIES, type Currency } from '@eloba/contract/common';
import { findRate, type RateSnapshot } from '@eloba/contract/rates';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Eyebrow } from '@/components/ui/eyebrow';
import { usePreference } from '@/hooks/common/use-preference';
import { useAppDispatch } from '@/store/hooks';
import { preferencesChanged } from '@/store/slices/preferences';
import { CurrencySwitch } from './currency-switch';
import { RateHistoryCard } from './rate-history-card';
import { RateRow } from './rate-row';

const QUOTE_ORDER: Currency[] = ['AZN', 'USD', 'EUR', 'TRY', 'GBP', 'RUB'];

export function RateBoard({ snapshots }: { snapshots: RateSnapshot[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const base = usePreference('baseCurrency');
  const [selectedQuote, setSelectedQuote] = useState<Currency>();
  const quotes = QUOTE_ORDER.filter((currency) => currency !== base);
  const chartedQuote = quotes.find((quote) => quote === selectedQuote) ?? quotes[0];

  return (
    <>
      <CurrencySwitch
        label={t('money.baseCurrency')}
        currencies={CURRENCIES}
        value={base}
        onChange={(baseCurrency) => dispatch(preferencesChanged({ baseCurrency }))}
      />
      <View className="gap-2">
        <Eyebrow tone="muted" text={t('money.oneBuys', { currency: base })} />
        {quotes.map((quote) => {
          const snapshot = findRate(snapshots, base, quote);
          return (
            <Fragment key={quote}>
              <RateRow
                currency={quote}
                snapshot={snapshot}
                isSelected={quote === chartedQuote}
                onPress={() => setSelectedQuote(quote)}
              />
              {quote === chartedQuote && snapshot && <RateHistoryCard snapshot={snapshot} />}
            </Fragment>
          );
        })}
      </View>
    </>
  );
}

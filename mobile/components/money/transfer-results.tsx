import type { RateSnapshot } from '@eloba/contract/rates';
import { compareProviders } from '@eloba/contract/transfers';
import { useTranslation } from 'react-i18next';
import { QueryPlaceholder } from '@/components/common/query-view';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useListProvidersQuery } from '@/store/api/money-api';
import { MissingData } from './missing-data';
import { ProviderCard } from './provider-card';
import { QuoteCheckCard } from './quote-check-card';

/** `amount` is 0 while the field is empty or unreadable. */
export function TransferResults({ amount, snapshot }: { amount: number; snapshot: RateSnapshot }) {
  const { t } = useTranslation();
  const query = useListProvidersQuery();
  const quotes = query.currentData?.filter((quote) => quote.sourceCurrency === snapshot.base);
  const results = quotes && amount > 0 ? compareProviders(amount, snapshot.rate, quotes) : [];

  return (
    <>
      {amount === 0 && <Notice message={t('money.enterAmount')} />}
      {amount > 0 && (
        <Text variant="caption" tone="muted">
          {t('money.disclaimer')}
        </Text>
      )}
      {!quotes && <QueryPlaceholder query={query} />}
      {quotes?.length === 0 && <MissingData kind="providers" />}
      {results.map((result, index) => (
        <ProviderCard
          key={result.quote.id}
          {...result}
          isFirst={index === 0}
          nextEstimate={results[index + 1]?.estimate}
        />
      ))}
      <QuoteCheckCard
        key={snapshot.base}
        amount={amount}
        currency={snapshot.base}
        midRate={snapshot.rate}
        providerRecipients={results.flatMap(({ estimate }) => estimate?.recipient ?? [])}
      />
    </>
  );
}

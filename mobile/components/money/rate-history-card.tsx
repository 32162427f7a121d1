import type { RateSnapshot } from '@eloba/contract/rates';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { ErrorNotice } from '@/components/ui/notice';
import { LoadingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useGetRateHistoryQuery } from '@/store/api/money-api';
import { RateAge } from './data-age';
import { RateChart } from './rate-chart';

function RateHistory({ base, quote }: Pick<RateSnapshot, 'base' | 'quote'>) {
  const { t } = useTranslation();
  const { currentData: history, error } = useGetRateHistoryQuery({ base, quote });
  if (!history) return error ? <ErrorNotice error={error} /> : <LoadingState rowCount={2} />;
  if (history.items.length < 2) return <Text tone="muted">{t('money.chart.empty')}</Text>;
  return <RateChart key={base} points={history.items} />;
}

export function RateHistoryCard({ snapshot }: { snapshot: RateSnapshot }) {
  const { t } = useTranslation();
  const { base, quote } = snapshot;
  return (
    <Card>
      <Text variant="label">{t('money.chart.title', { base, quote })}</Text>
      <RateHistory base={base} quote={quote} />
      <RateAge snapshot={snapshot} />
    </Card>
  );
}

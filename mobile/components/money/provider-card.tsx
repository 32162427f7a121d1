import type { ProviderQuote } from '@eloba/contract/providers';
import type { TransferEstimate } from '@eloba/contract/transfers';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatMoney } from '@/lib/format-number';
import { FeesAge } from './data-age';
import { EstimateSummary } from './estimate-summary';

interface ProviderCardProps {
  quote: ProviderQuote;
  estimate: TransferEstimate | null;
  isFirst: boolean;
  nextEstimate?: TransferEstimate | null;
}

export function ProviderCard({ quote, estimate, isFirst, nextEstimate }: ProviderCardProps) {
  const { t } = useTranslation();
  const isBest = isFirst && estimate !== null;
  const extraAmount = isBest && nextEstimate ? estimate.recipient - nextEstimate.recipient : 0;
  return (
    <Card className={isBest ? 'border-2 border-accent' : ''}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text role="heading" variant="rowTitle" className="shrink font-bold">
          {quote.provider}
        </Text>
        {isBest && <Badge label={t('money.best')} tone="onAccent" />}
      </View>
      <EstimateSummary estimate={estimate} currency={quote.sourceCurrency} />
      {extraAmount > 0 && (
        <Text variant="label" tone="accent">
          {t('money.bestLead', { amount: formatMoney(extraAmount, 'AZN', 2) })}
        </Text>
      )}
      <FeesAge updatedAt={quote.updatedAt} />
    </Card>
  );
}

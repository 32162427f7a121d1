import type { Currency } from '@eloba/contract/common';
import type { RateSnapshot } from '@eloba/contract/rates';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { CURRENCY_SYMBOLS, formatNumber } from '@/lib/format-number';
import { formatRate } from '@/lib/money/format-rate';
import { StaleBadge } from './data-age';

function DailyChange({ rate, previousRate }: Pick<RateSnapshot, 'rate' | 'previousRate'>) {
  if (!previousRate) return null;
  const percent = Number(((rate / previousRate - 1) * 100).toFixed(2));
  const text = `${formatNumber(Math.abs(percent), 2)}%`;
  if (percent === 0)
    return (
      <Text variant="caption" tone="muted">
        {text}
      </Text>
    );
  return (
    <Text variant="caption" tone={percent > 0 ? 'accent' : 'danger'}>
      {percent > 0 ? `+${text}` : `−${text}`}
    </Text>
  );
}

interface RateRowProps {
  currency: Currency;
  snapshot?: RateSnapshot;
  isSelected?: boolean;
  onPress(): void;
}

export function RateRow({ currency, snapshot, isSelected, onPress }: RateRowProps) {
  const { t } = useTranslation();
  return (
    <Card
      onPress={onPress}
      className={`flex-row items-center rounded-[18px] px-3 py-2.5 ${isSelected ? 'border-accent' : ''}`}
    >
      <Avatar name={CURRENCY_SYMBOLS[currency]} size={42} />
      <View className="flex-1">
        <Text variant="rowTitle">{currency}</Text>
        <Text variant="caption" tone="muted">
          {t(`money.currencies.${currency}`)}
        </Text>
      </View>
      {snapshot ? (
        <View className="items-end">
          <Text variant="rowTitle" className="font-bold">
            {formatRate(snapshot.rate)}
          </Text>
          <View className="flex-row items-center gap-2">
            <StaleBadge confirmedAt={snapshot.fetchedAt} />
            <DailyChange rate={snapshot.rate} previousRate={snapshot.previousRate} />
          </View>
        </View>
      ) : (
        <Text variant="caption" tone="muted">
          {t('money.noRate')}
        </Text>
      )}
    </Card>
  );
}

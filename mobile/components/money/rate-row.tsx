import type { Currency } from '@eloba/contract/common';
import type { RateSnapshot } from '@eloba/contract/rates';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Text, type Tone } from '@/components/ui/text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { CURRENCY_SYMBOLS, formatNumber } from '@/lib/format-number';
import { formatRate } from '@/lib/money/format-rate';
import { StaleBadge } from './data-age';

function getChangeStyle(percent: number): { sign: string; tone: Tone } {
  if (percent > 0) return { sign: '+', tone: 'accent' };
  return percent < 0 ? { sign: '−', tone: 'danger' } : { sign: '', tone: 'muted' };
}

function DailyChange({ rate, previousRate }: Pick<RateSnapshot, 'rate' | 'previousRate'>) {
  if (!previousRate) return null;
  const percent = Number(((rate / previousRate - 1) * 100).toFixed(2));
  const { sign, tone } = getChangeStyle(percent);
  return (
    <Text variant="caption" tone={tone}>
      {`${sign}${formatNumber(Math.abs(percent), 2)}%`}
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
  const isLargeText = useIsLargeText();
  return (
    <Card
      onPress={onPress}
      className={`flex-row items-center rounded-[18px] px-3 py-2.5 ${isSelected ? 'border-accent' : ''}`}
    >
      {!isLargeText && <Avatar name={CURRENCY_SYMBOLS[currency]} size={42} />}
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
          <DailyChange rate={snapshot.rate} previousRate={snapshot.previousRate} />
          <StaleBadge confirmedAt={snapshot.fetchedAt} />
        </View>
      ) : (
        <Text variant="caption" tone="muted">
          {t('money.noRate')}
        </Text>
      )}
    </Card>
  );
}

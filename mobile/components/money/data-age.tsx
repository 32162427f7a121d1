import type { RateSnapshot } from '@eloba/contract/rates';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useIsStale } from '@/hooks/money/use-is-stale';
import { formatDateTime, formatLongDate } from '@/lib/format-time';

export function StaleBadge({ confirmedAt }: { confirmedAt: string }) {
  const { t } = useTranslation();
  if (!useIsStale(confirmedAt)) return null;
  return <Badge label={t('money.stale')} tone="warning" icon="time-outline" />;
}

function DataAge({ lines, confirmedAt }: { lines: string[]; confirmedAt: string }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <View className="shrink grow">
        {lines.map((line) => (
          <Text key={line} variant="caption" tone="muted">
            {line}
          </Text>
        ))}
      </View>
      <StaleBadge confirmedAt={confirmedAt} />
    </View>
  );
}

export function RateAge({ snapshot }: { snapshot: RateSnapshot }) {
  const { t } = useTranslation();
  const origin =
    snapshot.origin === 'moderator'
      ? t('money.enteredByModerator')
      : t('money.bulletinDate', { date: formatLongDate(snapshot.date) });
  const lines = [
    t('money.updatedAt', { time: formatDateTime(snapshot.fetchedAt) }),
    snapshot.sourceName ? `${origin} · ${snapshot.sourceName}` : origin,
  ];
  return <DataAge lines={lines} confirmedAt={snapshot.fetchedAt} />;
}

export function FeesAge({ updatedAt }: { updatedAt: string }) {
  const { t } = useTranslation();
  return (
    <DataAge
      lines={[t('money.feesDate', { date: formatLongDate(updatedAt) })]}
      confirmedAt={updatedAt}
    />
  );
}

import type { RatePoint } from '@eloba/contract/rates';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { Text } from '@/components/ui/text';
import { useThemeColor } from '@/components/ui/theme-color';
import { formatRate } from '@/lib/money/format-rate';

const PLOT_HEIGHT = 130;
const Y_AXIS_WIDTH = 58;
const Y_AXIS_FONT_SIZE = 10;
const EDGE_SPACING = 6;
const POINTER_LABEL_WIDTH = 88;

function formatDay(point?: RatePoint): string {
  return dayjs(point?.date).format('D MMM');
}

function renderPointerLabel([point]: RatePoint[]) {
  if (!point) return null;
  return (
    <View
      role="tooltip"
      className="items-center rounded-xl bg-accent py-1"
      style={{ width: POINTER_LABEL_WIDTH }}
    >
      <Text variant="label" tone="onAccent">
        {formatRate(point.rate)}
      </Text>
      <Text variant="caption" tone="onAccent">
        {formatDay(point)}
      </Text>
    </View>
  );
}

export function RateChart({ points }: { points: RatePoint[] }) {
  const { t } = useTranslation();
  const accentColor = useThemeColor('accent');
  const borderColor = useThemeColor('border');
  const mutedColor = useThemeColor('muted');
  // The library cannot turn off font scaling for its labels, whose boxes have a fixed size.
  const fontSize = Y_AXIS_FONT_SIZE / useWindowDimensions().fontScale;
  const [width, setWidth] = useState(0);

  const rates = points.map((point) => point.rate);
  const [low, high] = [Math.min(...rates), Math.max(...rates)];
  // A pegged rate has no range, so the margin is never below 0.2% of the rate.
  const margin = Math.max((high - low) / 4, high / 500);
  const axisMinimum = low - margin;
  const axisRange = high - low + 2 * margin;
  const axisPercents = [0, 25, 50, 75, 100];
  const plotWidth = width - Y_AXIS_WIDTH - EDGE_SPACING;

  return (
    <View
      accessible
      role="img"
      aria-label={t('money.chart.range', { low: formatRate(low), high: formatRate(high) })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={{ height: PLOT_HEIGHT + 20 }}>
        {width > 0 && (
          <LineChart
            // The library rounds small values, so it plots percentages of the axis range.
            data={points.map((point) => ({
              ...point,
              value: (100 * (point.rate - axisMinimum)) / axisRange,
            }))}
            maxValue={100}
            noOfSections={axisPercents.length - 1}
            yAxisLabelTexts={axisPercents.map((percent) =>
              formatRate(axisMinimum + (axisRange * percent) / 100),
            )}
            yAxisLabelWidth={Y_AXIS_WIDTH}
            yAxisThickness={0}
            yAxisTextStyle={{ color: mutedColor, fontSize, fontFamily: 'Montserrat_500Medium' }}
            xAxisColor={borderColor}
            rulesColor={borderColor}
            rulesType="solid"
            width={plotWidth}
            height={PLOT_HEIGHT}
            initialSpacing={EDGE_SPACING}
            endSpacing={0}
            spacing={(plotWidth - 2 * EDGE_SPACING) / (points.length - 1)}
            disableScroll
            areaChart
            curved
            hideDataPoints
            thickness={3}
            color={accentColor}
            startFillColor={accentColor}
            endFillColor={accentColor}
            startOpacity={0.18}
            endOpacity={0.03}
            pointerConfig={{
              pointerColor: accentColor,
              pointerStripColor: mutedColor,
              pointerStripHeight: PLOT_HEIGHT,
              pointerLabelWidth: POINTER_LABEL_WIDTH,
              pointerLabelHeight: 46,
              autoAdjustPointerLabelPosition: true,
              pointerLabelComponent: renderPointerLabel,
            }}
          />
        )}
      </View>
      <View className="flex-row justify-between" style={{ paddingLeft: Y_AXIS_WIDTH }}>
        {[points[0], points.at(-1)].map((point) => (
          <Text key={point?.date} variant="caption" tone="muted">
            {formatDay(point)}
          </Text>
        ))}
      </View>
    </View>
  );
}

import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Metric } from '@/src/components/common/Metric';
import type { StatsPeriod } from '@/src/domain/stats/periods';
import type { Trend, TrendPoint } from '@/src/domain/stats/trends';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useIsLargeText } from '@/src/hooks/useIsLargeText';
import { useToday } from '@/src/providers/TodayProvider';

import { LineChart } from '../charts/LineChart';
import { calculateLineAxis } from '../charts/lineGeometry';
import { formatDayRange } from '../periodLabels';
import { describeTrend } from '../spokenSummaries';
import { formatTrendValue, type TrendDisplay } from '../trendDisplay';
import { AverageLegend } from './AverageLegend';

type Props = { trend: Trend; period: StatsPeriod; display: TrendDisplay };

/** A line chart beneath the reading of its selected point. A new `trend` selects its last point. */
export function TrendView({ trend, period, display }: Props): ReactElement {
  const isLargeText = useIsLargeText();
  const formatter = useFormatter();
  const today = useToday();
  const [selection, setSelection] = useState<{ trend: Trend; index: number } | null>(null);
  const selectedIndex = selection?.trend === trend ? selection.index : trend.points.length - 1;
  const selectedPoint = trend.points[selectedIndex] ?? trend.average;

  const tickDigits = display.fractionDigits.tick;
  const values = trend.points.map((point) => point.value);
  const axis = calculateLineAxis(values, 1 / 10 ** tickDigits);

  function formatPointLabel(point: TrendPoint): string {
    const dateText = formatDayRange(point, today);
    if (point.sampleCount === 1) return dateText;
    return `${dateText} · ${formatter.formatCount(point.sampleCount, display.sampleNoun)}`;
  }

  const label = formatPointLabel(selectedPoint);
  const value = formatTrendValue(selectedPoint.value, display);

  return (
    <View className="gap-2">
      <View className={isLargeText ? 'gap-2' : 'flex-row justify-between gap-2'}>
        <Metric label={label} value={value} unit={display.unit} className="shrink" />
        <AverageLegend
          value={formatTrendValue(trend.average.value, display)}
          className={isLargeText ? 'items-start' : 'items-end'}
        />
      </View>
      <LineChart
        trend={trend}
        axis={axis}
        formatTick={(tick) => display.formatValue(tick, axis.step < 1 ? tickDigits : 0)}
        color={display.color}
        selectedIndex={selectedIndex}
        onSelectIndex={(index) => {
          if (index !== selectedIndex) setSelection({ trend, index });
        }}
        spokenSummary={describeTrend(trend, period, display)}
        spokenSelection={`${label}: ${value} ${display.unit}`}
      />
    </View>
  );
}

import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/src/components/common/AppText';
import { Metric } from '@/src/components/common/Metric';
import type { StatsPeriod } from '@/src/domain/stats/periods';
import type { Trend, TrendPoint } from '@/src/domain/stats/trends';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useThemeColors } from '@/src/hooks/useThemeColors';
import { useToday } from '@/src/providers/TodayProvider';

import { AVERAGE_DASH_PATTERN, LineChart } from '../charts/LineChart';
import { calculateLineAxis } from '../charts/lineGeometry';
import { formatDayRange } from '../periodLabels';
import { describeTrend } from '../spokenSummaries';
import { formatTrendValue, type TrendDisplay } from '../trendDisplay';

type Props = { trend: Trend; period: StatsPeriod; display: TrendDisplay };

/** A line chart beneath the reading of its selected point. A new `trend` selects its last point. */
export function TrendView({ trend, period, display }: Props): ReactElement {
  const colors = useThemeColors();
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
    <View className="gap-1">
      <Metric label={label} value={value} unit={display.unit} />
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
      <View className="mt-2 flex-row items-center gap-2 border-t border-border pt-3">
        <Svg aria-hidden width={15} height={2}>
          <Path
            d="M0 1H15"
            stroke={colors['text-secondary']}
            strokeWidth={1.5}
            strokeDasharray={AVERAGE_DASH_PATTERN}
          />
        </Svg>
        <AppText variant="caption" color="text-secondary" className="flex-1">
          {`Average ${formatTrendValue(trend.average.value, display)} ${display.unit}`}
        </AppText>
      </View>
    </View>
  );
}

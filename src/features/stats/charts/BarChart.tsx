import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { StatsPeriod } from '@/src/domain/stats/periods';
import type { CostBar } from '@/src/domain/stats/periodStats';
import { useFormatter } from '@/src/hooks/useFormatter';

import { AxisLabel } from './AxisLabel';
import { formatBarLabel, formatCostTick, selectLabeledBars } from './axisLabels';
import { calculateCostAxis } from './barGeometry';
import { BarShapes } from './BarShapes';
import { ChartCanvas } from './ChartCanvas';
import { ChartFrame } from './ChartFrame';
import { createScrubGesture } from './gestures';

type Props = {
  period: StatsPeriod;
  bars: readonly CostBar[];
  selectedBar: CostBar | null;
  onSelectBar(bar: CostBar | null): void;
  spokenSummary: string;
  /** Returns the text that screen readers speak for `bar`. */
  describeBar(bar: CostBar): string;
};

/** A tap selects a bar or clears the selection, and a horizontal drag moves it. */
export function BarChart({
  period,
  bars,
  selectedBar,
  onSelectBar,
  spokenSummary,
  describeBar,
}: Props): ReactElement {
  const formatter = useFormatter();
  const [width, setWidth] = useState(0);
  const axis = calculateCostAxis(bars);
  const columnWidth = width / bars.length;
  // A week's label is wider than its column, so the highlight ends above it.
  const highlightBottomClass = period === 'week' ? 'bottom-6' : 'bottom-0';

  const scrubGesture = createScrubGesture((x) => {
    const bar = bars[Math.floor(x / columnWidth)];
    if (bar) onSelectBar(bar);
  });

  return (
    <ChartFrame
      axis={axis}
      formatTick={(tick) => formatCostTick(tick, formatter)}
      onWidthChange={setWidth}
    >
      {selectedBar && (
        <View
          className={`absolute top-0 rounded-md bg-primary-subtle ${highlightBottomClass}`}
          style={{ left: bars.indexOf(selectedBar) * columnWidth, width: columnWidth }}
        />
      )}
      <View accessible role="img" aria-label={spokenSummary} className="pb-1">
        <ChartCanvas axis={axis} width={width} />
        <View className="-mt-1 flex-row">
          {selectLabeledBars(bars, period).map((bar) => (
            <AxisLabel
              key={bar.range.startDate}
              text={formatBarLabel(bar, period)}
              isHighlighted={bar === selectedBar}
              className="flex-1 text-center"
            />
          ))}
        </View>
      </View>
      <BarShapes key={period} bars={bars} selectedBar={selectedBar} axis={axis} width={width} />
      <GestureDetector gesture={scrubGesture} touchAction="pan-y">
        <View collapsable={false} className="absolute inset-0 flex-row">
          {bars.map((bar) => (
            <Pressable
              key={bar.range.startDate}
              role="radio"
              aria-label={describeBar(bar)}
              aria-checked={bar === selectedBar}
              onPress={() => onSelectBar(bar === selectedBar ? null : bar)}
              className="flex-1 rounded-md active:bg-text active:opacity-10"
            />
          ))}
        </View>
      </GestureDetector>
    </ChartFrame>
  );
}

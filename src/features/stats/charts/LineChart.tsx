import { type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Path } from 'react-native-svg';

import type { ColorName } from '@/src/constants/theme';
import type { Trend } from '@/src/domain/stats/trends';
import { useThemeColors } from '@/src/hooks/useThemeColors';

import { type Axis, BASELINE_Y, convertValueToY } from './axis';
import { AxisLabel } from './AxisLabel';
import { formatTimeAxisLabels } from './axisLabels';
import { ChartCanvas } from './ChartCanvas';
import { ChartFrame } from './ChartFrame';
import { createScrubGesture, createTapGesture } from './gestures';
import { calculateVertices, findNearestIndex } from './lineGeometry';
import { LineShapes } from './LineShapes';

type Props = {
  trend: Trend;
  axis: Axis;
  formatTick(value: number): string;
  color: ColorName;
  selectedIndex: number;
  onSelectIndex(index: number): void;
  spokenSummary: string;
  spokenSelection: string;
};

export const AVERAGE_DASH_PATTERN = '3 3';
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A tap or a horizontal drag selects the nearest point. Screen readers step through the points. */
export function LineChart({
  trend,
  axis,
  formatTick,
  color,
  selectedIndex,
  onSelectIndex,
  spokenSummary,
  spokenSelection,
}: Props): ReactElement {
  const colors = useThemeColors();
  const [width, setWidth] = useState(0);
  const vertices = calculateVertices(trend.points, axis, width);
  const selection = vertices[selectedIndex];
  const timeLabels = formatTimeAxisLabels(trend.average);

  function selectNearestPoint(x: number): void {
    onSelectIndex(findNearestIndex(vertices, x));
  }

  function selectAdjacentPoint(event: AccessibilityActionEvent): void {
    const index = selectedIndex + (event.nativeEvent.actionName === 'increment' ? 1 : -1);
    if (vertices[index]) onSelectIndex(index);
  }

  const gesture = Gesture.Race(
    createScrubGesture(selectNearestPoint),
    createTapGesture(selectNearestPoint),
  );

  return (
    <ChartFrame axis={axis} formatTick={formatTick} onWidthChange={setWidth}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={spokenSummary}
          aria-valuenow={selectedIndex}
          aria-valuetext={spokenSelection}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={selectAdjacentPoint}
        >
          <ChartCanvas axis={axis} width={width}>
            <Path
              d={`M0 ${convertValueToY(trend.average.value, axis)}H${width}`}
              stroke={colors['text-secondary']}
              strokeDasharray={AVERAGE_DASH_PATTERN}
            />
            <LineShapes vertices={vertices} color={colors[color]} />
            {selection && (
              <>
                <Path
                  d={`M${selection.x} ${selection.y}V${BASELINE_Y}`}
                  stroke={colors[color]}
                  strokeOpacity={0.5}
                />
                <Circle
                  cx={selection.x}
                  cy={selection.y}
                  r={6}
                  fill={colors[color]}
                  stroke={colors.surface}
                  strokeWidth={2}
                />
              </>
            )}
          </ChartCanvas>
        </View>
      </GestureDetector>
      <View
        aria-hidden
        className={`-mt-1 flex-row ${timeLabels.length > 1 ? 'justify-between' : 'justify-center'}`}
      >
        {timeLabels.map((label) => (
          <AxisLabel key={label} text={label} />
        ))}
      </View>
    </ChartFrame>
  );
}

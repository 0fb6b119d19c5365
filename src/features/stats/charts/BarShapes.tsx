import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { G, Rect } from 'react-native-svg';

import type { CostBar } from '@/src/domain/stats/periodStats';
import { useThemeColors } from '@/src/hooks/useThemeColors';

import { type Axis, BASELINE_Y } from './axis';
import { calculateBarSegments } from './barGeometry';

type Props = { bars: readonly CostBar[]; selectedBar: CostBar | null; axis: Axis; width: number };

const BAR_WIDTH_RATIO = 0.62;
const MAX_BAR_WIDTH = 32;
const CORNER_RADIUS = 3;
const UNSELECTED_OPACITY = 0.45;

const GROWTH_TIMING = { duration: 350, easing: Easing.out(Easing.cubic) };

const styles = StyleSheet.create({ layer: { position: 'absolute', transformOrigin: 'bottom' } });

/** Draws the stacked bars, which grow from the baseline on mount. */
export function BarShapes({ bars, selectedBar, axis, width }: Props): ReactElement {
  const colors = useThemeColors();
  const scale = useSharedValue(useReducedMotion() ? 1 : 0);
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));
  useEffect(() => scale.set(withTiming(1, GROWTH_TIMING)), [scale]);

  const columnWidth = width / bars.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);

  return (
    <Animated.View aria-hidden style={[styles.layer, growthStyle]}>
      <Svg width={width} height={BASELINE_Y}>
        {bars.map((bar, index) => {
          const x = (index + 0.5) * columnWidth - barWidth / 2;
          const isDimmed = selectedBar !== null && selectedBar !== bar;
          return (
            <G key={bar.range.startDate} fillOpacity={isDimmed ? UNSELECTED_OPACITY : 1}>
              {calculateBarSegments(bar.costs, axis).map(({ color, y, height }) => (
                <Rect
                  key={color}
                  x={x}
                  y={y}
                  width={barWidth}
                  height={height}
                  rx={Math.min(CORNER_RADIUS, height / 2)}
                  fill={colors[color]}
                />
              ))}
            </G>
          );
        })}
      </Svg>
    </Animated.View>
  );
}

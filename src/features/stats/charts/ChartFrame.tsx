import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { type Axis, CANVAS_HEIGHT, PLOT_MARGIN } from './axis';
import { AxisLabel } from './AxisLabel';

type Props = {
  axis: Axis;
  formatTick(value: number): string;
  /** Reports the width that the tick labels leave for `children`. */
  onWidthChange(width: number): void;
  children: ReactNode;
};

/** Lays out the labels of the value axis to the left of a chart. */
export function ChartFrame({ axis, formatTick, onWidthChange, children }: Props): ReactElement {
  return (
    <View className="flex-row gap-1.5">
      <View
        aria-hidden
        className="flex-col-reverse items-end justify-between"
        style={{ height: CANVAS_HEIGHT }}
      >
        {axis.ticks.map((tick) => (
          <View key={tick} className="justify-center" style={{ height: 2 * PLOT_MARGIN }}>
            <AxisLabel text={formatTick(tick)} />
          </View>
        ))}
      </View>
      <View className="flex-1" onLayout={(event) => onWidthChange(event.nativeEvent.layout.width)}>
        {children}
      </View>
    </View>
  );
}

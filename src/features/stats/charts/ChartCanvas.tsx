import type { ReactElement, ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useThemeColors } from '@/src/hooks/useThemeColors';

import { type Axis, CANVAS_HEIGHT, convertValueToY } from './axis';

type Props = { axis: Axis; width: number; children?: ReactNode };

/** Draws `children` over the grid lines. Until `width` is measured, it only reserves its height. */
export function ChartCanvas({ axis, width, children }: Props): ReactElement {
  const colors = useThemeColors();
  const gridPath = axis.ticks.map((tick) => `M0 ${convertValueToY(tick, axis)}H${width}`).join('');
  return (
    <Svg width="100%" height={CANVAS_HEIGHT}>
      <Path d={gridPath} stroke={colors.border} />
      {width > 0 && children}
    </Svg>
  );
}

import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useThemeColors } from '@/src/hooks/useThemeColors';

import { type Axis, convertValueToY } from './axis';

type Props = { axis: Axis; width: number };

export function GridLines({ axis, width }: Props): ReactElement {
  const colors = useThemeColors();
  const path = axis.ticks.map((tick) => `M0 ${convertValueToY(tick, axis)}H${width}`).join('');
  return <Path d={path} stroke={colors.border} />;
}

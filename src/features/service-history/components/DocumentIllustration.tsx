import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { THEME_COLORS } from '@/src/constants/theme';

/** Paper is white in both themes. */
const COLORS = THEME_COLORS.light;

const ROW_PATH = [52, 60, 68, 76].map((y) => `M10 ${y}h10M26 ${y}h32`).join('');

/** A miniature of the document's first page. */
export function DocumentIllustration(): ReactElement {
  return (
    <Svg width={68} height={88} strokeLinecap="round" aria-hidden>
      <Rect
        x={0.5}
        y={0.5}
        width={67}
        height={87}
        rx={5}
        fill={COLORS.surface}
        stroke={COLORS['control-track']}
      />
      <Path d="M10 10H58" stroke={COLORS['chart-fuel']} strokeWidth={2} />
      <Path d="M10.5 19H33" stroke={COLORS.text} strokeWidth={3} />
      <Rect x={9} y={24} width={13} height={5} rx={1} fill={COLORS.plate} />
      <Rect x={41} y={16} width={18} height={13} rx={2} fill={COLORS['chart-fuel']} />
      <Rect
        x={9}
        y={34}
        width={50}
        height={11}
        rx={2}
        fill={COLORS['chart-fuel']}
        fillOpacity={0.15}
      />
      <Path d={ROW_PATH} stroke={COLORS['control-track']} strokeWidth={2.5} />
    </Svg>
  );
}

import type { ReactElement } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { GAUGE_GEOMETRY } from '@/src/constants/gaugeGeometry';
import { BRAND_GRADIENT } from '@/src/constants/theme';
import { useThemeColors } from '@/src/hooks/useThemeColors';

export function GaugeIllustration(): ReactElement {
  const colors = useThemeColors();
  const { width, height, hub, ...gauge } = GAUGE_GEOMETRY;
  return (
    <Svg width={width} height={height} fill="none" aria-hidden>
      <Defs>
        <LinearGradient id="gaugeGradient">
          {BRAND_GRADIENT.map((color, index) => (
            <Stop key={color} offset={index / (BRAND_GRADIENT.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Path
        d={gauge.arcPath}
        stroke="url(#gaugeGradient)"
        strokeWidth={gauge.arcStrokeWidth}
        strokeLinecap="round"
      />
      <Path
        d={gauge.tickPath}
        stroke={colors['chart-fuel']}
        strokeOpacity={0.35}
        strokeWidth={gauge.tickStrokeWidth}
        strokeLinecap="round"
      />
      <Path d={gauge.needlePath} fill={colors.primary} />
      <Circle
        cx={hub.x}
        cy={hub.y}
        r={hub.radius}
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={hub.strokeWidth}
      />
    </Svg>
  );
}

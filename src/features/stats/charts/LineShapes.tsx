import { type ReactElement, useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { BASELINE_Y } from './axis';
import { buildLinePath, type Coordinates } from './lineGeometry';

type Props = { vertices: readonly Coordinates[]; color: string };

/** With more points than this, their markers would hide the line. */
const MAX_MARKER_COUNT = 16;

/** Draws the line, the shaded area beneath it and, on a short line, a marker at each point. */
export function LineShapes({ vertices, color }: Props): ReactElement {
  const gradientId = useId();
  const linePath = buildLinePath(vertices);
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={color} stopOpacity={0.24} />
          <Stop offset={1} stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {vertices.length > 1 && (
        <Path d={`${linePath}V${BASELINE_Y}H${vertices[0]?.x}Z`} fill={`url(#${gradientId})`} />
      )}
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={2.25}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {vertices.length <= MAX_MARKER_COUNT &&
        vertices.map(({ x, y }, index) => <Circle key={index} cx={x} cy={y} r={3} fill={color} />)}
    </>
  );
}

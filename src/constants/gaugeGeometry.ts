/** The fuel gauge of the first-launch screen, the app icon and the splash, in SVG user units. */
export const GAUGE_GEOMETRY = {
  width: 200,
  height: 116,
  arcPath: 'M10 100 A90 90 0 0 1 190 100',
  arcStrokeWidth: 18,
  tickPath:
    'M33.4 78.4 L42 81.2 M55 46.4 L60.8 53.3 M100 30 L100 39 M145 46.4 L139.2 53.3 M166.6 78.4 L158 81.2',
  tickStrokeWidth: 4.5,
  needlePath: 'M96.8 93.8 L148.5 72.6 A2 2 0 0 1 150.3 76.1 L103.2 106.2 Z',
  hub: { x: 100, y: 100, radius: 9.5, strokeWidth: 8 },
} as const;

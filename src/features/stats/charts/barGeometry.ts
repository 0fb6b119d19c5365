import type { ColorName } from '@/src/constants/theme';
import { COST_GROUPS, type Costs } from '@/src/domain/stats/costs';
import type { CostBar } from '@/src/domain/stats/periodStats';

import { COST_GROUP_STYLES } from '../costGroupStyles';
import { type Axis, BASELINE_Y, calculateAxis, convertValueToY } from './axis';

type BarSegment = { color: ColorName; y: number; height: number };

const MIN_SEGMENT_HEIGHT = 3;
const SEGMENT_GAP = 1.5;
const EMPTY_AXIS_MAX = 100;

const ZERO_SEGMENT: BarSegment = {
  color: 'control-track',
  y: BASELINE_Y - MIN_SEGMENT_HEIGHT,
  height: MIN_SEGMENT_HEIGHT,
};

export function calculateCostAxis(bars: readonly CostBar[]): Axis {
  const maxCost = Math.max(...bars.map((bar) => bar.costs.total));
  return calculateAxis(0, maxCost || EMPTY_AXIS_MAX, 1);
}

/** Stacks the groups that have a cost, from the baseline up. A small cost stays visible. */
export function calculateBarSegments(costs: Costs, axis: Axis): BarSegment[] {
  if (costs.total === 0) return [ZERO_SEGMENT];
  const segments: BarSegment[] = [];
  let cumulativeCost = 0;
  let bottomY = BASELINE_Y;
  for (const group of COST_GROUPS) {
    if (costs[group] === 0) continue;
    cumulativeCost += costs[group];
    const y = Math.min(convertValueToY(cumulativeCost, axis), bottomY - MIN_SEGMENT_HEIGHT);
    segments.push({ color: COST_GROUP_STYLES[group].color, y, height: bottomY - y });
    bottomY = y - SEGMENT_GAP;
  }
  return segments;
}

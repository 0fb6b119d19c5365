import { NO_VALUE } from '@/src/constants/wording';
import type { Summary } from '@/src/domain/stats/summary';
import type { VehicleUnits } from '@/src/domain/units';
import type { Formatter } from '@/src/lib/formatter';

import { getStatsWording } from './statsWording';

/** `detail` says what the value is based on or, for a missing value, what it needs. */
type SummaryFigure = { label: string; value: string; unit?: string; detail: string };

/** Below this, two decimal places would leave one significant digit. */
const SMALL_COST_PER_DISTANCE = 0.1;

function formatCostPerDistance(cost: number | null, formatter: Formatter): string {
  if (cost === null) return NO_VALUE;
  return formatter.formatMoney(cost, cost > 0 && cost < SMALL_COST_PER_DISTANCE ? 3 : 2);
}

/** Returns cost per distance, average economy, volume and service count. */
export function buildSummaryFigures(
  summary: Summary,
  units: VehicleUnits,
  formatter: Formatter,
): SummaryFigure[] {
  const { costs, distance, intervalCount, serviceCount } = summary;
  const wording = getStatsWording(units);
  return [
    {
      label: wording.costPerDistanceTitle,
      value: formatCostPerDistance(summary.costPerDistance, formatter),
      detail:
        distance > 0 ? `Over ${formatter.formatDistance(distance, units)}` : 'No distance logged',
    },
    {
      label: 'Average economy',
      ...formatter.getEconomyMeasurement(summary.averageEconomy, units),
      detail:
        intervalCount > 0
          ? `From ${formatter.formatCount(intervalCount, wording.tank)}`
          : `No ${wording.tank} measured`,
    },
    {
      label: wording.volumeTitle,
      value: formatter.formatNumber(summary.volume, 1),
      unit: units.fuelUnit,
      detail: formatter.formatCount(summary.fillUpCount, wording.entryNoun),
    },
    {
      label: 'Services',
      value: formatter.formatNumber(serviceCount),
      detail:
        serviceCount > 0
          ? `Average ${formatter.formatMoney(costs.service / serviceCount)}`
          : 'None logged',
    },
  ];
}

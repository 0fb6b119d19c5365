import { COST_GROUPS } from '@/src/domain/stats/costs';
import type { StatsPeriod } from '@/src/domain/stats/periods';
import type { CostBar } from '@/src/domain/stats/periodStats';
import type { Trend } from '@/src/domain/stats/trends';
import type { VehicleUnits } from '@/src/domain/units';
import type { Formatter } from '@/src/lib/formatter';

import { formatBarTitle, formatChartDuration } from './periodLabels';
import { getStatsWording } from './statsWording';
import { formatTrendValue, type TrendDisplay } from './trendDisplay';

/** "October 2026: $156.08. Fuel $71.58. Service $84.50" */
export function describeCostBar(
  { range, costs }: CostBar,
  period: StatsPeriod,
  units: VehicleUnits,
  formatter: Formatter,
): string {
  const { costGroupLabels } = getStatsWording(units);
  const groupTexts = COST_GROUPS.filter((group) => costs[group] > 0).map(
    (group) => `${costGroupLabels[group]} ${formatter.formatMoney(costs[group])}`,
  );
  const totalText = `${formatBarTitle(range, period)}: ${formatter.formatMoney(costs.total)}`;
  return [totalText, ...groupTexts].join('. ');
}

/** "Cost by month, last 12 months. Highest: February 2026, $360.10" */
export function describeCostChart(
  bars: readonly CostBar[],
  period: StatsPeriod,
  formatter: Formatter,
): string {
  const title = `Cost by ${period}, last ${formatChartDuration(period)}`;
  const { range, costs } = bars.reduce((highestBar, bar) =>
    bar.costs.total > highestBar.costs.total ? bar : highestBar,
  );
  if (costs.total === 0) return `${title}. No costs`;
  return `${title}. Highest: ${formatBarTitle(range, period)}, ${formatter.formatMoney(costs.total)}`;
}

/** "Fuel economy, last 12 months. Average 30.9 MPG, lowest 28.4, highest 33.6" */
export function describeTrend(trend: Trend, period: StatsPeriod, display: TrendDisplay): string {
  const values = trend.points.map((point) => point.value);
  const figures = [
    `Average ${formatTrendValue(trend.average.value, display)} ${display.unit}`,
    `lowest ${formatTrendValue(Math.min(...values), display)}`,
    `highest ${formatTrendValue(Math.max(...values), display)}`,
  ];
  return `${display.title}, last ${formatChartDuration(period)}. ${figures.join(', ')}`;
}

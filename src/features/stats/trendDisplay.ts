import type { ColorName } from '@/src/constants/theme';
import { ECONOMY_UNIT_LABELS } from '@/src/constants/wording';
import type { Trend, TrendPoint } from '@/src/domain/stats/trends';
import { convertEconomy, type EconomyUnit, type VehicleUnits } from '@/src/domain/units';
import type { Formatter } from '@/src/lib/formatter';

import { getStatsWording } from './statsWording';

/** How one line chart names, colours and formats its values. */
export type TrendDisplay = {
  title: string;
  color: ColorName;
  unit: string;
  /** The singular name of one sample, such as "tank". */
  sampleNoun: string;
  /** The decimal places of a point's value, and of a tick on an axis with fractional steps. */
  fractionDigits: { value: number; tick: number };
  formatValue(value: number, fractionDigits: number): string;
};

export function convertEconomyTrend(
  trend: Trend,
  units: VehicleUnits,
  economyUnit: EconomyUnit,
): Trend {
  function convertPoint(point: TrendPoint): TrendPoint {
    return { ...point, value: convertEconomy(point.value, units, economyUnit) };
  }
  return { points: trend.points.map(convertPoint), average: convertPoint(trend.average) };
}

export function getEconomyTrendDisplay(
  units: VehicleUnits,
  economyUnit: EconomyUnit,
  formatter: Formatter,
): TrendDisplay {
  const wording = getStatsWording(units);
  return {
    title: wording.economyTitle,
    color: 'chart-fuel',
    unit: ECONOMY_UNIT_LABELS[economyUnit],
    sampleNoun: wording.tank,
    fractionDigits: { value: 1, tick: 1 },
    formatValue: (value, fractionDigits) => formatter.formatNumber(value, fractionDigits),
  };
}

export function getPriceTrendDisplay(units: VehicleUnits, formatter: Formatter): TrendDisplay {
  const wording = getStatsWording(units);
  return {
    title: wording.priceTitle,
    color: 'primary',
    unit: `per ${units.fuelUnit}`,
    sampleNoun: wording.entryNoun,
    fractionDigits: { value: 3, tick: 2 },
    formatValue: (value, fractionDigits) => formatter.formatMoney(value, fractionDigits),
  };
}

/** "32.4" or "$3.459" */
export function formatTrendValue(value: number, display: TrendDisplay): string {
  return display.formatValue(value, display.fractionDigits.value);
}

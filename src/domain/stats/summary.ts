import { roundDistance, roundQuantity } from '../decimal';
import { calculateAverageEconomy } from '../economy';
import type { LogRecord } from '../logRecords';
import { isExpenseOnly } from '../serviceTypes';
import { type Costs, sumCostsByGroup } from './costs';
import type { LogSlice } from './logSlice';

/** Distances and volumes are in the vehicle's units. */
export type Summary = {
  costs: Costs;
  /** The maximum odometer minus the minimum odometer. */
  distance: number;
  /** Null when `distance` is 0. */
  costPerDistance: number | null;
  /** Distance per volume. Null when no interval has an economy. */
  averageEconomy: number | null;
  /** The number of intervals that `averageEconomy` includes. */
  intervalCount: number;
  /** The number of intervals that `averageEconomy` excludes. */
  outlierCount: number;
  volume: number;
  fillUpCount: number;
  serviceCount: number;
};

function calculateDistance(records: readonly LogRecord[]): number {
  let minOdometer = Infinity;
  let maxOdometer = -Infinity;
  for (const { entry } of records) {
    if (entry.odometer === null) continue;
    if (entry.odometer < minOdometer) minOdometer = entry.odometer;
    if (entry.odometer > maxOdometer) maxOdometer = entry.odometer;
  }
  return maxOdometer > minOdometer ? roundDistance(maxOdometer - minOdometer) : 0;
}

export function calculateSummary(slice: LogSlice): Summary {
  const { records, fuelEntries, serviceEntries, intervals } = slice;
  const costs = sumCostsByGroup(slice);
  const distance = calculateDistance(records);
  const outlierCount = intervals.filter((interval) => interval.outlier).length;
  return {
    costs,
    distance,
    costPerDistance: distance > 0 ? costs.total / distance : null,
    averageEconomy: calculateAverageEconomy(intervals),
    intervalCount: intervals.length - outlierCount,
    outlierCount,
    volume: roundQuantity(fuelEntries.reduce((volume, entry) => volume + entry.volume, 0)),
    fillUpCount: fuelEntries.length,
    serviceCount: serviceEntries.filter((entry) => !isExpenseOnly(entry.types)).length,
  };
}

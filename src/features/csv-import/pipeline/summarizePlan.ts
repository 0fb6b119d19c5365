import {
  calculateAverageEconomy,
  calculateFuelIntervals,
  type FuelInterval,
} from '@/src/domain/economy';
import type { VehicleRecords } from '@/src/domain/entities';
import type { DateRange } from '@/src/domain/localDate';
import { compareEntries, type LogRecord } from '@/src/domain/logRecords';
import { countOutOfOrderReadings, getOdometerReadings } from '@/src/domain/odometer';

import type { ImportPlan, VehiclePlan } from './planImport';

type EntryLists = Pick<VehicleRecords, 'fuelEntries' | 'serviceEntries' | 'odometerEntries'>;

export type VehiclePlanSummary = VehiclePlan & {
  intervalsByEntryId: Map<string, FuelInterval>;
  averageEconomy: number | null;
};

/** What a plan adds, over all of its vehicles. */
export type PlanSummary = EntryLists & {
  vehicles: VehiclePlanSummary[];
  recordCount: number;
  /** How many more readings are out of order after the import than before it. */
  outOfOrderCount: number;
  dateRange: DateRange | null;
};

function splitRecordsByKind(records: readonly LogRecord[]): EntryLists {
  return {
    fuelEntries: records.filter((record) => record.kind === 'fuel').map(({ entry }) => entry),
    serviceEntries: records.filter((record) => record.kind === 'service').map(({ entry }) => entry),
    odometerEntries: records
      .filter((record) => record.kind === 'odometer')
      .map(({ entry }) => entry),
  };
}

/** Returns the intervals that the added fill-ups close, as the Log will show them. */
function calculatePlannedIntervals({ records, storedRecords }: VehiclePlan): FuelInterval[] {
  const { fuelEntries } = splitRecordsByKind([...storedRecords, ...records]);
  const storedIds = new Set(storedRecords.map(({ entry }) => entry.id));
  return calculateFuelIntervals(fuelEntries.sort(compareEntries)).filter(
    ({ closingEntryId }) => !storedIds.has(closingEntryId),
  );
}

function countOutOfOrderRecords(records: readonly LogRecord[]): number {
  const sortedRecords = [...records].sort((left, right) => compareEntries(left.entry, right.entry));
  return countOutOfOrderReadings(getOdometerReadings(sortedRecords));
}

function countAddedConflicts({ records, storedRecords }: VehiclePlan): number {
  return (
    countOutOfOrderRecords([...storedRecords, ...records]) - countOutOfOrderRecords(storedRecords)
  );
}

function summarizeVehicle(plan: VehiclePlan): VehiclePlanSummary {
  const intervals = calculatePlannedIntervals(plan);
  return {
    ...plan,
    intervalsByEntryId: new Map(intervals.map((interval) => [interval.closingEntryId, interval])),
    averageEconomy: calculateAverageEconomy(intervals),
  };
}

export function summarizePlan({ vehicles }: ImportPlan): PlanSummary {
  const records = vehicles.flatMap((vehicle) => vehicle.records);
  const dates = records.map(({ entry }) => entry.date).sort();
  const [startDate, endDate] = [dates[0], dates.at(-1)];
  return {
    ...splitRecordsByKind(records),
    vehicles: vehicles.map(summarizeVehicle),
    recordCount: records.length,
    outOfOrderCount: vehicles.reduce((sum, vehicle) => sum + countAddedConflicts(vehicle), 0),
    dateRange: startDate && endDate ? { startDate, endDate } : null,
  };
}

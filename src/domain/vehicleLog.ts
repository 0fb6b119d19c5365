import { calculateFuelIntervals, type FuelInterval } from './economy';
import type { VehicleHistory } from './entities';
import { buildLogRecords, type LogRecord } from './logRecords';
import { createPhotoLookup, type PhotoLookup } from './photoLookup';

/** A vehicle's history with the derived values that several screens share. */
export type VehicleLog = VehicleHistory & {
  /** All entries, oldest first. */
  records: LogRecord[];
  /** Oldest first. */
  intervals: FuelInterval[];
  /** Keyed by the id of the fill-up that closes the interval. */
  intervalsByEntryId: Map<string, FuelInterval>;
  getPhotos: PhotoLookup;
};

export function buildVehicleLog(history: VehicleHistory): VehicleLog {
  const intervals = calculateFuelIntervals(history.fuelEntries);
  return {
    ...history,
    records: buildLogRecords(history),
    intervals,
    intervalsByEntryId: new Map(intervals.map((interval) => [interval.closingEntryId, interval])),
    getPhotos: createPhotoLookup(history.photos),
  };
}

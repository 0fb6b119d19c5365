import { calculateFuelIntervals, type FuelInterval } from './economy';
import type { Photo, VehicleHistory } from './entities';
import { buildLogRecords, type LogRecord } from './logRecords';

/** A vehicle's history with the derived values that several screens share. */
export type VehicleLog = VehicleHistory & {
  /** All entries, oldest first. */
  records: LogRecord[];
  /** Oldest first. */
  intervals: FuelInterval[];
  intervalsByEntryId: Map<string, FuelInterval>;
  photosByOwnerId: Map<string, Photo[]>;
};

function groupPhotosByOwnerId(photos: readonly Photo[]): Map<string, Photo[]> {
  const photosByOwnerId = new Map<string, Photo[]>();
  for (const photo of photos) {
    photosByOwnerId.set(photo.ownerId, [...(photosByOwnerId.get(photo.ownerId) ?? []), photo]);
  }
  return photosByOwnerId;
}

export function buildVehicleLog(history: VehicleHistory): VehicleLog {
  const intervals = calculateFuelIntervals(history.fuelEntries);
  return {
    ...history,
    records: buildLogRecords(history),
    intervals,
    intervalsByEntryId: new Map(intervals.map((interval) => [interval.closingEntryId, interval])),
    photosByOwnerId: groupPhotosByOwnerId(history.photos),
  };
}

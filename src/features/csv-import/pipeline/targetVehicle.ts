import { LIMITS, type Vehicle, vehicleSchema } from '@/src/domain/entities';
import { getRecordCost, type LogRecord } from '@/src/domain/logRecords';
import type { VehicleUnits } from '@/src/domain/units';

import { PENDING_IDENTITY } from './buildRecord';
import type { SourceVehicle } from './SourceCollector';
import type { VehicleDetails } from '../formats/ImportFormat';
import { normalizeWords, truncateText } from '../parsing/cellText';

const DEFAULT_VEHICLE_NAME = 'My car';

/** Identifies a record without its units, which may not be known yet. */
function getUnitlessKey(record: LogRecord): string {
  return `${record.kind}|${record.entry.date}|${getRecordCost(record)}`;
}

/** True when most records of the shorter history are also in the other one. */
function isSameHistory(source: SourceVehicle, storedRecords: readonly LogRecord[]): boolean {
  if (storedRecords.length === 0) return false;
  const storedKeys = new Set(storedRecords.map(getUnitlessKey));
  const matchCount = source.records.filter(({ record }) =>
    storedKeys.has(getUnitlessKey(record)),
  ).length;
  return matchCount * 2 > Math.min(source.records.length, storedRecords.length);
}

/** Returns the stored vehicle with the same id, name or history, or null. */
export function findMatchingVehicle(
  source: SourceVehicle,
  candidates: readonly Vehicle[],
  recordsByVehicleId: ReadonlyMap<string, readonly LogRecord[]>,
): Vehicle | null {
  const sourceName = normalizeWords(source.details.name ?? '');
  const nameMatches = candidates.filter(
    ({ name }) => sourceName && normalizeWords(name) === sourceName,
  );
  return (
    candidates.find(({ id }) => id === source.details.id) ??
    [...nameMatches, ...candidates].find(({ id }) =>
      isSameHistory(source, recordsByVehicleId.get(id) ?? []),
    ) ??
    nameMatches[0] ??
    null
  );
}

function truncateOptionalText(text: string | null | undefined, maxLength: number): string | null {
  return text ? truncateText(text, maxLength) : null;
}

/** `records` are in `units`. */
export function buildNewVehicle(
  details: VehicleDetails,
  units: VehicleUnits,
  records: readonly LogRecord[],
): Vehicle {
  const lowestOdometer = records.reduce(
    (lowest, { entry }) => Math.min(lowest, entry.odometer ?? Infinity),
    Infinity,
  );
  const { year, startOdometer } = vehicleSchema.shape;
  return {
    ...PENDING_IDENTITY,
    name: details.name?.trim()
      ? truncateText(details.name, LIMITS.nameLength)
      : DEFAULT_VEHICLE_NAME,
    make: truncateOptionalText(details.make, LIMITS.nameLength),
    model: truncateOptionalText(details.model, LIMITS.nameLength),
    year: year.catch(null).parse(details.year),
    plate: truncateOptionalText(details.plate, LIMITS.plateLength),
    vin: truncateOptionalText(details.vin, LIMITS.vinLength),
    distanceUnit: units.distanceUnit,
    fuelUnit: units.fuelUnit,
    startOdometer: startOdometer.catch(0).parse(details.startOdometer ?? lowestOdometer),
    archived: details.archived ?? false,
  };
}

import type { GarageRecords, Vehicle } from '@/src/domain/entities';
import {
  buildLogRecords,
  compareEntries,
  getRecordCost,
  type LogRecord,
} from '@/src/domain/logRecords';
import { canConvertVolume, type VehicleUnits } from '@/src/domain/units';

import {
  convertRecord,
  getStoredFuelUnit,
  hasOverlongNotes,
  type RecordUnits,
} from './convertRecord';
import type { ImportSource, SkippedRow, SourceRecord, SourceVehicle } from './readSource';
import { buildNewVehicle, findMatchingVehicle } from './targetVehicle';
import type { SourceUnits } from '../formats/ImportFormat';
import { findMostFrequent } from '../parsing/findMostFrequent';

export type PlanAnswers = Partial<RecordUnits> & {
  /** Maps a source vehicle's key to a stored vehicle's id, or to null for a new vehicle. */
  targetIds?: ReadonlyMap<string, string | null>;
};

type PlannedRecords = {
  /** The records to add, oldest first, in the vehicle's units and with provisional ids. */
  records: LogRecord[];
  /** Includes the duplicates. */
  skippedRows: SkippedRow[];
  duplicateCount: number;
  truncatedNoteCount: number;
};

export type VehiclePlan = PlannedRecords & {
  source: SourceVehicle;
  vehicle: Vehicle;
  isNewVehicle: boolean;
  storedRecords: LogRecord[];
  /** The stored vehicles whose fuel unit the records can be converted to. */
  compatibleVehicles: Vehicle[];
};

export type ImportPlan = {
  vehicles: VehiclePlan[];
  /** Every row that is left out, in file order. */
  skippedRows: SkippedRow[];
  /** Has a key for each unit that the file leaves open, with its answer or null. */
  openUnits: Partial<SourceUnits>;
};

/** Gives the preview its counts while a unit question is unanswered. */
const PROVISIONAL_UNITS: RecordUnits = { distanceUnit: 'km', fuelUnit: 'L' };
const DUPLICATE_REASON = 'This record is already in Brimlog.';

function getDuplicateKey(record: LogRecord): string {
  const volume = record.kind === 'fuel' ? record.entry.volume : '';
  return `${record.kind}|${record.entry.date}|${record.entry.odometer}|${volume}|${getRecordCost(record)}`;
}

/** Returns a function that tells whether a record is stored. Each stored record matches once. */
function createDuplicateMatcher(
  storedRecords: readonly LogRecord[],
): (record: LogRecord) => boolean {
  if (storedRecords.length === 0) return () => false;
  const counts = new Map<string, number>();
  for (const key of storedRecords.map(getDuplicateKey)) counts.set(key, (counts.get(key) ?? 0) + 1);
  return (record) => {
    const key = getDuplicateKey(record);
    const count = counts.get(key) ?? 0;
    if (count > 0) counts.set(key, count - 1);
    return count > 0;
  };
}

function planRecords(
  sourceRecords: readonly SourceRecord[],
  defaultUnits: RecordUnits,
  targetUnits: VehicleUnits,
  storedRecords: readonly LogRecord[],
): PlannedRecords {
  const plan: PlannedRecords = {
    records: [],
    skippedRows: [],
    duplicateCount: 0,
    truncatedNoteCount: 0,
  };
  const matchDuplicate = createDuplicateMatcher(storedRecords);
  for (const { fileName, row, record, units } of sourceRecords) {
    const distanceUnit = units.distanceUnit ?? defaultUnits.distanceUnit;
    const fuelUnit = units.fuelUnit ?? defaultUnits.fuelUnit;
    const result = convertRecord(record, { distanceUnit, fuelUnit }, targetUnits);
    if ('reason' in result) {
      plan.skippedRows.push({ fileName, row, reason: result.reason });
    } else if (matchDuplicate(result)) {
      plan.skippedRows.push({ fileName, row, reason: DUPLICATE_REASON });
      plan.duplicateCount += 1;
    } else {
      result.entry.id = `pending-${plan.records.length}`;
      plan.records.push(result);
      if (hasOverlongNotes(record)) plan.truncatedNoteCount += 1;
    }
  }
  plan.records.sort((left, right) => compareEntries(left.entry, right.entry));
  return plan;
}

/** Returns the units that most of the vehicle's rows state. */
function getStatedUnits({ details, records }: SourceVehicle): Partial<SourceUnits> {
  const fuelRecords = records.filter(({ record }) => record.kind === 'fuel');
  return {
    distanceUnit:
      findMostFrequent(records.map(({ units }) => units.distanceUnit)) ?? details.distanceUnit,
    fuelUnit:
      fuelRecords.length > 0
        ? findMostFrequent(fuelRecords.map(({ units }) => units.fuelUnit))
        : details.fuelUnit,
  };
}

type StoredGarage = { vehicles: Vehicle[]; recordsByVehicleId: Map<string, LogRecord[]> };

function planVehicle(
  source: SourceVehicle,
  answeredUnits: Partial<SourceUnits>,
  targetId: string | null | undefined,
  { vehicles, recordsByVehicleId }: StoredGarage,
): VehiclePlan {
  const statedUnits = getStatedUnits(source);
  const knownFuelUnit = statedUnits.fuelUnit ?? answeredUnits.fuelUnit;
  const compatibleVehicles = vehicles.filter(
    ({ fuelUnit }) =>
      !knownFuelUnit || canConvertVolume(getStoredFuelUnit(knownFuelUnit), fuelUnit),
  );
  const storedVehicle =
    targetId === undefined
      ? findMatchingVehicle(source, compatibleVehicles, recordsByVehicleId)
      : compatibleVehicles.find(({ id }) => id === targetId);

  const defaultUnits = {
    distanceUnit: answeredUnits.distanceUnit ?? PROVISIONAL_UNITS.distanceUnit,
    fuelUnit: answeredUnits.fuelUnit ?? storedVehicle?.fuelUnit ?? PROVISIONAL_UNITS.fuelUnit,
  };
  const targetUnits = storedVehicle ?? {
    distanceUnit: statedUnits.distanceUnit ?? defaultUnits.distanceUnit,
    fuelUnit: getStoredFuelUnit(statedUnits.fuelUnit ?? defaultUnits.fuelUnit),
  };
  const storedRecords = (storedVehicle && recordsByVehicleId.get(storedVehicle.id)) ?? [];
  const planned = planRecords(source.records, defaultUnits, targetUnits, storedRecords);
  const vehicle = storedVehicle ?? buildNewVehicle(source, targetUnits, planned.records);
  return {
    ...planned,
    source,
    vehicle,
    isNewVehicle: !storedVehicle,
    storedRecords,
    compatibleVehicles,
  };
}

/** A unit is open when a record needs it to be read, or a new vehicle needs it to be created. */
function isUnitOpen({ source, isNewVehicle }: VehiclePlan, unitName: keyof SourceUnits): boolean {
  const records = source.records.filter(
    ({ record }) => unitName === 'distanceUnit' || record.kind === 'fuel',
  );
  if (records.length === 0) return isNewVehicle && !source.details[unitName];
  return records.some(({ units }) => !units[unitName]);
}

function indexGarage(garage: GarageRecords): StoredGarage {
  const recordsByVehicleId = new Map(garage.vehicles.map(({ id }) => [id, [] as LogRecord[]]));
  for (const record of buildLogRecords(garage)) {
    recordsByVehicleId.get(record.entry.vehicleId)?.push(record);
  }
  return { vehicles: garage.vehicles, recordsByVehicleId };
}

function compareLocations(left: SkippedRow, right: SkippedRow): number {
  if (left.fileName !== right.fileName) return left.fileName < right.fileName ? -1 : 1;
  return left.row.lineNumber - right.row.lineNumber;
}

/** Decides what an import would add to `garage`. Nothing is written. */
export function planImport(
  source: ImportSource,
  answers: PlanAnswers,
  garage: GarageRecords,
): ImportPlan {
  const distanceUnit = answers.distanceUnit ?? source.headerUnits.distanceUnit ?? null;
  const fuelUnit = answers.fuelUnit ?? source.headerUnits.fuelUnit ?? null;
  const storedGarage = indexGarage(garage);
  const vehicles = source.vehicles.map((vehicle) =>
    planVehicle(
      vehicle,
      { distanceUnit, fuelUnit },
      answers.targetIds?.get(vehicle.key),
      storedGarage,
    ),
  );
  return {
    vehicles,
    skippedRows: [source, ...vehicles]
      .flatMap(({ skippedRows }) => skippedRows)
      .sort(compareLocations),
    openUnits: {
      ...(vehicles.some((plan) => isUnitOpen(plan, 'distanceUnit')) && { distanceUnit }),
      ...(vehicles.some((plan) => isUnitOpen(plan, 'fuelUnit')) && { fuelUnit }),
    },
  };
}

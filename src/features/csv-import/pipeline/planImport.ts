import type { GarageRecords, Vehicle } from '@/src/domain/entities';
import { buildLogRecords, type LogRecord } from '@/src/domain/logRecords';
import { canConvertVolume } from '@/src/domain/units';

import { getStoredFuelUnit, type RecordUnits } from './convertRecord';
import { type PlannedRecords, planRecords } from './planRecords';
import type { ImportSource } from './readSource';
import type { SkippedRow, SourceVehicle } from './SourceCollector';
import { buildNewVehicle, findMatchingVehicle } from './targetVehicle';
import type { SourceUnits } from '../formats/ImportFormat';
import { findMostFrequent } from '../parsing/findMostFrequent';

export type VehicleTarget = { kind: 'stored'; vehicleId: string } | { kind: 'new'; name: string };

export type PlanAnswers = Partial<RecordUnits> & {
  /** By the source vehicle's key. */
  targets?: ReadonlyMap<string, VehicleTarget>;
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
  target: VehicleTarget | undefined,
  { vehicles, recordsByVehicleId }: StoredGarage,
): VehiclePlan {
  const statedUnits = getStatedUnits(source);
  const knownFuelUnit = statedUnits.fuelUnit ?? answeredUnits.fuelUnit;
  const compatibleVehicles = vehicles.filter(
    ({ fuelUnit }) =>
      !knownFuelUnit || canConvertVolume(getStoredFuelUnit(knownFuelUnit), fuelUnit),
  );
  const storedVehicle =
    target === undefined
      ? findMatchingVehicle(source, compatibleVehicles, recordsByVehicleId)
      : compatibleVehicles.find(({ id }) => target.kind === 'stored' && id === target.vehicleId);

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
  const details =
    target?.kind === 'new' ? { ...source.details, name: target.name } : source.details;
  const vehicle = storedVehicle ?? buildNewVehicle(details, targetUnits, planned.records);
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
      answers.targets?.get(vehicle.key),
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

import type { ZodError } from 'zod';

import {
  fuelEntrySchema,
  LIMITS,
  odometerEntrySchema,
  serviceEntrySchema,
} from '@/src/domain/entities';
import type { LogRecord } from '@/src/domain/logRecords';
import {
  convertFuelEntry,
  convertOdometerEntry,
  convertServiceEntry,
} from '@/src/domain/unitConversion';
import {
  canConvertVolume,
  type DistanceUnit,
  type FuelUnit,
  LITRES_PER_UK_GALLON,
  type VehicleUnits,
} from '@/src/domain/units';

import type { RowFailure } from './buildRecord';
import { SKIP_REASONS } from '../formats/ImportFormat';
import { truncateText } from '../parsing/cellText';
import type { SourceFuelUnit } from '../parsing/unitNames';

export type RecordUnits = { distanceUnit: DistanceUnit; fuelUnit: SourceFuelUnit };

/** Returns the unit in which a new vehicle stores fuel that the file gives in `unit`. */
export function getStoredFuelUnit(unit: SourceFuelUnit): FuelUnit {
  return unit === 'ukGal' || unit === 'kg' ? 'L' : unit;
}

export function hasOverlongNotes(record: LogRecord): boolean {
  if (record.kind === 'odometer') return false;
  const notes = record.kind === 'fuel' ? record.entry.note : record.entry.notes;
  return notes !== null && notes.length > LIMITS.notesLength;
}

function truncateNotes(notes: string | null): string | null {
  return notes && truncateText(notes, LIMITS.notesLength);
}

/** Texts and dates are valid by construction, so only a number can fail the schema. */
function createRangeFailure({ issues }: ZodError): RowFailure {
  const field = issues[0]?.path[0];
  return {
    reason: `The ${field === 'odometer' || field === 'volume' ? field : 'cost'} is out of range.`,
  };
}

/** Converts `record` to the vehicle's units and validates it with its entity schema. */
export function convertRecord(
  record: LogRecord,
  units: RecordUnits,
  targetUnits: VehicleUnits,
): LogRecord | RowFailure {
  const sourceUnits = {
    distanceUnit: units.distanceUnit,
    fuelUnit: getStoredFuelUnit(units.fuelUnit),
  };
  switch (record.kind) {
    case 'fuel': {
      if (units.fuelUnit === 'kg') return { reason: SKIP_REASONS.gas };
      if (!canConvertVolume(sourceUnits.fuelUnit, targetUnits.fuelUnit))
        return { reason: SKIP_REASONS.secondTank };
      const entry = { ...record.entry, note: truncateNotes(record.entry.note) };
      if (units.fuelUnit === 'ukGal') {
        entry.volume *= LITRES_PER_UK_GALLON;
        entry.pricePerUnit &&= entry.pricePerUnit / LITRES_PER_UK_GALLON;
      }
      const { data, error } = fuelEntrySchema.safeParse(
        convertFuelEntry(entry, sourceUnits, targetUnits),
      );
      return error ? createRangeFailure(error) : { kind: 'fuel', entry: data };
    }
    case 'service': {
      const entry = { ...record.entry, notes: truncateNotes(record.entry.notes) };
      const { data, error } = serviceEntrySchema.safeParse(
        convertServiceEntry(entry, sourceUnits, targetUnits),
      );
      return error ? createRangeFailure(error) : { kind: 'service', entry: data };
    }
    case 'odometer': {
      const { data, error } = odometerEntrySchema.safeParse(
        convertOdometerEntry(record.entry, sourceUnits, targetUnits),
      );
      return error ? createRangeFailure(error) : { kind: 'odometer', entry: data };
    }
  }
}

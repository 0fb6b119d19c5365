import { compareEntries, type LogRecord } from '@/src/domain/logRecords';

import { buildRecord } from './buildRecord';
import type { DescribedFile } from './recognizeFiles';
import { createValueReader, type ImportEnvironment, type ValueReader } from './rowValues';
import {
  SKIP_REASONS,
  type SourceUnits,
  type TableDescription,
  type VehicleDetails,
} from '../formats/ImportFormat';
import { normalizeWords } from '../parsing/cellText';
import { type CsvRow, getCell } from '../parsing/csvRows';
import { type DateOrder, isWrittenDate } from '../parsing/dateColumn';
import { hasNonZeroDigit } from '../parsing/numberColumn';

type RowLocation = { fileName: string; row: CsvRow };
export type SkippedRow = RowLocation & { reason: string };
/** `units` are those that the file states for this row. */
export type SourceRecord = RowLocation & { record: LogRecord; units: Partial<SourceUnits> };
export type SourceVehicle = { key: string; details: VehicleDetails; records: SourceRecord[] };

/** Bounds the preview when a column of unique values is matched to the vehicle's name. */
const MAX_VEHICLE_COUNT = 100;

/** Only an id identifies a vehicle across the files of an archive. */
function getVehicleKey(fileName: string, { id, name = '' }: VehicleDetails): string {
  return id || `${fileName}/${normalizeWords(name)}`;
}

/** A row with neither a date nor an odometer is a subtotal or a heading. */
function isEntryRow(row: CsvRow, { columns }: TableDescription): boolean {
  return (
    isWrittenDate(getCell(row, columns.date)) || hasNonZeroDigit(getCell(row, columns.odometer))
  );
}

/** Reads described tables, and collects their records by vehicle. */
export class SourceCollector {
  readonly vehicles = new Map<string, SourceVehicle>();
  readonly skippedRows: SkippedRow[] = [];
  /** The vehicles whose latest fill-up row was left out. */
  private readonly keysWithSkippedFuel = new Set<string>();

  constructor(private readonly environment: ImportEnvironment) {}

  readFile({ name: fileName, vehicles = [], tables }: DescribedFile, dateOrder: DateOrder): void {
    for (const details of vehicles) {
      this.getOrCreateVehicle(getVehicleKey(fileName, details), details).details = details;
    }
    for (const description of tables) {
      const readValues = createValueReader(description, dateOrder, this.environment);
      for (const row of description.table.rows) {
        const reason = this.readRow({ fileName, row }, description, readValues);
        if (reason !== null) this.skippedRows.push({ fileName, row, reason });
      }
    }
  }

  /** Adds the row's record to its vehicle and returns null, or returns why the row is left out. */
  private readRow(
    { fileName, row }: RowLocation,
    description: TableDescription,
    readValues: ValueReader,
  ): string | null {
    const details = description.describeRow(row);
    if (details.kind === 'skipped') return details.reason;
    const vehicleDetails = description.getVehicle?.(row) ?? {};
    if (details.kind === 'fuel' && vehicleDetails.fuelUnit === 'kg') return SKIP_REASONS.gas;
    const key = getVehicleKey(fileName, vehicleDetails);
    if (this.vehicles.size >= MAX_VEHICLE_COUNT && !this.vehicles.has(key)) {
      return `The file is over the limit of ${MAX_VEHICLE_COUNT} vehicles.`;
    }

    const values = readValues(row, details.kind);
    const result =
      'reason' in values
        ? values
        : buildRecord(details, values, description.hasExactValues ?? false);
    if ('reason' in result) {
      if (details.kind === 'fuel' && isEntryRow(row, description)) {
        this.keysWithSkippedFuel.add(key);
      }
      return result.reason;
    }
    const vehicle = this.getOrCreateVehicle(key, vehicleDetails);
    this.markMissedFillUp(vehicle, result);
    vehicle.records.push({ fileName, row, record: result, units: vehicleDetails });
    return null;
  }

  private getOrCreateVehicle(key: string, details: VehicleDetails): SourceVehicle {
    const vehicle = this.vehicles.get(key) ?? { key, details, records: [] };
    this.vehicles.set(key, vehicle);
    return vehicle;
  }

  /** Flags the later of the two fill-ups around a row left out, whose economy would be wrong. */
  private markMissedFillUp(vehicle: SourceVehicle, record: LogRecord): void {
    if (record.kind !== 'fuel' || !this.keysWithSkippedFuel.delete(vehicle.key)) return;
    const previous = vehicle.records.findLast((other) => other.record.kind === 'fuel')?.record;
    if (previous?.kind !== 'fuel') return;
    const later = compareEntries(previous.entry, record.entry) > 0 ? previous : record;
    later.entry.missedPrevious = true;
  }
}

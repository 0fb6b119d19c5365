import type { Vehicle } from '@/src/domain/entities';
import type { FuelAmounts } from '@/src/domain/fuelAmounts';
import type { ServiceType } from '@/src/domain/serviceTypes';
import type { DistanceUnit } from '@/src/domain/units';

import type { CsvRow } from '../parsing/csvRows';
import type { CsvTable } from '../parsing/CsvTable';
import type { SourceFuelUnit } from '../parsing/unitNames';

/** Null stands for a unit that the file does not state. */
export type SourceUnits = { distanceUnit: DistanceUnit | null; fuelUnit: SourceFuelUnit | null };

export type VehicleDetails = Partial<Omit<Vehicle, keyof SourceUnits | 'createdAt'> & SourceUnits>;

/** What a row holds besides its date and numbers. Absent text is ''. */
export type RowDetails =
  | {
      kind: 'fuel';
      fullTank: boolean;
      missedPrevious: boolean;
      calculatedAmount?: keyof FuelAmounts;
      note: string;
    }
  | { kind: 'service'; types: ServiceType[]; title: string; shop: string; notes: string }
  | { kind: 'odometer' }
  | { kind: 'skipped'; reason: string };

export type NumberField = 'odometer' | 'volume' | 'pricePerUnit' | 'totalCost';

/** Tells the pipeline how to read one table. The pipeline parses the dates and numbers itself. */
export type TableDescription = {
  table: CsvTable;
  /** Column indexes. `totalCost` is also the cost of a service. */
  columns: Partial<Record<'date' | NumberField, number>>;
  /** The spelling that the file declares, such as `dd.MM.yyyy`. */
  datePattern?: string;
  /** The fields whose column is in pence or cents. */
  fieldsInHundredths?: NumberField[];
  /** True when 0 is a value and no amount needs deriving. Other apps write 0 for "absent". */
  hasExactValues?: boolean;
  /** Returns the row's vehicle, with the units of that row. */
  getVehicle?(row: CsvRow): VehicleDetails;
  describeRow(row: CsvRow): RowDetails;
};

export type FileDescription = {
  tables: TableDescription[];
  /** Vehicles to import even when they have no records. */
  vehicles?: VehicleDetails[];
  /** Units that the headers suggest. The owner can change them. */
  headerUnits?: Partial<SourceUnits>;
};

export type ImportFormat = {
  id: string;
  /** The source as the preview names it. */
  label: string;
  /** Returns null when `rows` are not in this format. */
  describeFile(rows: readonly CsvRow[]): FileDescription | null;
};

export const SKIP_REASONS = {
  purchase: 'Purchases and sales are not imported.',
  income: 'Income and refunds are not imported.',
  trip: 'Trips are not imported.',
  reminder: 'Reminders are not imported.',
  template: 'Templates are not imported.',
  secondTank: 'Fuel for a second tank is not imported.',
  gas: 'Fuel in kg or m³ is not imported.',
};

export function describeSkippedRow(reason: string): RowDetails {
  return { kind: 'skipped', reason };
}

export function describeSkippedTable(table: CsvTable, reason: string): TableDescription {
  return { table, columns: {}, describeRow: () => describeSkippedRow(reason) };
}

export function describeUnknownSection(table: CsvTable, title: string): TableDescription {
  return describeSkippedTable(table, `The section “${title}” is not imported.`);
}

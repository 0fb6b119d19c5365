import { compareEntries, type LogRecord } from '@/src/domain/logRecords';

import { buildRecord } from './buildRecord';
import type { DescribedFile, ImportDocument } from './recognizeFiles';
import { createValueReader, type ImportEnvironment } from './rowValues';
import { type ColumnAnswers, type ColumnMatching, matchColumns } from '../formats/columnMatching';
import {
  SKIP_REASONS,
  type SourceUnits,
  type TableDescription,
  type VehicleDetails,
} from '../formats/ImportFormat';
import { describeSpreadsheet, detectHeaderUnits } from '../formats/spreadsheet';
import { normalizeText } from '../parsing/cellText';
import { type CsvRow, getCell } from '../parsing/csvRows';
import {
  type DateOrder,
  type DateOrderCandidates,
  findDateOrders,
  isWrittenDate,
} from '../parsing/dateColumn';
import { hasNonZeroDigit } from '../parsing/numberColumn';

export type RowLocation = { fileName: string; row: CsvRow };
export type SkippedRow = RowLocation & { reason: string };
/** `units` are those that the file states for this row. */
export type SourceRecord = RowLocation & { record: LogRecord; units: Partial<SourceUnits> };
export type SourceVehicle = { key: string; details: VehicleDetails; records: SourceRecord[] };

/** A document's records in file order, before units and target vehicles are applied. */
export type ImportSource = {
  vehicles: SourceVehicle[];
  skippedRows: SkippedRow[];
  /** Null when the file determines the date order. */
  ambiguousDates: DateOrderCandidates | null;
  /** Null unless the document is a spreadsheet. */
  columnMatching: ColumnMatching | null;
  /** The units that a spreadsheet's headers name. */
  headerUnits: Partial<SourceUnits>;
};

export type SourceAnswers = { dateOrder?: DateOrder; columns?: ColumnAnswers };

/** Collects the records of all tables by vehicle. */
class SourceCollector {
  readonly vehicles = new Map<string, SourceVehicle>();
  readonly skippedRows: SkippedRow[] = [];
  /** The vehicles whose latest fill-up row was left out. */
  private readonly keysWithGap = new Set<string>();

  constructor(private readonly environment: ImportEnvironment) {}

  readFile(file: DescribedFile, dateOrder: DateOrder): void {
    for (const details of file.vehicles ?? [])
      this.getVehicle(file.name, details).details = details;
    for (const description of file.tables) this.readTable(file.name, description, dateOrder);
  }

  private readTable(fileName: string, description: TableDescription, dateOrder: DateOrder): void {
    const { table, columns, hasExactValues = false } = description;
    const readValues = createValueReader(description, dateOrder, this.environment);
    for (const row of table.rows) {
      const details = description.describeRow(row);
      const vehicleDetails = description.getVehicle?.(row) ?? {};
      if (details.kind === 'skipped') {
        this.skippedRows.push({ fileName, row, reason: details.reason });
        continue;
      }
      if (details.kind === 'fuel' && vehicleDetails.fuelUnit === 'kg') {
        this.skippedRows.push({ fileName, row, reason: SKIP_REASONS.gas });
        continue;
      }

      const values = readValues(row, details.kind);
      const result = 'reason' in values ? values : buildRecord(details, values, hasExactValues);
      if ('entry' in result) {
        const vehicle = this.getVehicle(fileName, vehicleDetails);
        this.closeGap(vehicle, result);
        vehicle.records.push({ fileName, row, record: result, units: vehicleDetails });
        continue;
      }
      this.skippedRows.push({ fileName, row, reason: result.reason });
      // A row with neither a date nor an odometer is a subtotal or a heading.
      const isEntry =
        isWrittenDate(getCell(row, columns.date)) ||
        hasNonZeroDigit(getCell(row, columns.odometer));
      if (details.kind === 'fuel' && isEntry)
        this.keysWithGap.add(getVehicleKey(fileName, vehicleDetails));
    }
  }

  private getVehicle(fileName: string, details: VehicleDetails): SourceVehicle {
    const key = getVehicleKey(fileName, details);
    const vehicle = this.vehicles.get(key) ?? { key, details, records: [] };
    this.vehicles.set(key, vehicle);
    return vehicle;
  }

  /** Flags the later of the two fill-ups around a row left out, whose economy would be wrong. */
  private closeGap(vehicle: SourceVehicle, record: LogRecord): void {
    if (record.kind !== 'fuel' || !this.keysWithGap.delete(vehicle.key)) return;
    const previous = vehicle.records.findLast((other) => other.record.kind === 'fuel')?.record;
    if (previous?.kind !== 'fuel') return;
    const later = compareEntries(previous.entry, record.entry) > 0 ? previous : record;
    later.entry.missedPrevious = true;
  }
}

/** Only an id identifies a vehicle across the files of an archive. */
function getVehicleKey(fileName: string, { id, name = '' }: VehicleDetails): string {
  return id || `${fileName}/${normalizeText(name)}`;
}

/** One app wrote all tables of a file, so their date columns count as one. */
function findFileDateOrders({ tables }: DescribedFile, today: string): DateOrderCandidates {
  const values = tables.flatMap(({ table, columns }) => table.getValues(columns.date));
  return findDateOrders(values, today, tables[0]?.datePattern);
}

function readFiles(
  files: readonly DescribedFile[],
  answers: SourceAnswers,
  environment: ImportEnvironment,
): ImportSource {
  const collector = new SourceCollector(environment);
  let ambiguousDates: DateOrderCandidates | null = null;
  for (const file of files) {
    const candidates = findFileDateOrders(file, environment.today);
    if (candidates.orders.length > 1) ambiguousDates ??= candidates;
    // Until the owner answers, the first candidate gives provisional counts.
    const [firstOrder = 'dmy'] = candidates.orders;
    collector.readFile(
      file,
      candidates.orders.find((order) => order === answers.dateOrder) ?? firstOrder,
    );
  }
  const { vehicles, skippedRows } = collector;
  return {
    vehicles: [...vehicles.values()],
    skippedRows,
    ambiguousDates,
    columnMatching: null,
    headerUnits: {},
  };
}

export function readSource(
  document: ImportDocument,
  answers: SourceAnswers,
  environment: ImportEnvironment,
): ImportSource {
  if (document.kind === 'export') return readFiles(document.files, answers, environment);

  const columnMatching = matchColumns(document.profiles, answers.columns ?? {});
  const tables = [describeSpreadsheet(document.table, columnMatching.columns)];
  return {
    ...readFiles([{ name: '', tables }], answers, environment),
    columnMatching,
    headerUnits: detectHeaderUnits(document.table, columnMatching.columns),
  };
}

import { describeRow, describeServiceRow } from './describeRow';
import type { ColumnIndexes } from './headerRules';
import type { SourceUnits, TableDescription } from '../formats/ImportFormat';
import { normalizeWords } from '../parsing/cellText';
import { type CsvRow, getCell } from '../parsing/csvRows';
import { CsvTable } from '../parsing/CsvTable';
import { hasNonZeroDigit } from '../parsing/numberColumn';
import { detectDistanceUnit, detectFuelUnit } from '../parsing/unitNames';

const HUNDREDTHS_HEADER_PATTERN = /pence|\bcents?\b|¢|\b[pc]pl\b|\b(p|c|ct) ?(\/|per)|\bp$/;

/** Returns the units that the headers name. The owner can change them. */
export function detectHeaderUnits(table: CsvTable, columns: ColumnIndexes): SourceUnits {
  // A trip or economy header names the odometer's unit too, unless the headers disagree.
  const [otherUnit = null, conflictingUnit] = new Set(
    table.headers.map(detectDistanceUnit).filter(Boolean),
  );
  return {
    distanceUnit:
      detectDistanceUnit(table.getHeader(columns.odometer)) ?? (conflictingUnit ? null : otherUnit),
    fuelUnit:
      detectFuelUnit(table.getHeader(columns.volume)) ??
      detectFuelUnit(table.getHeader(columns.pricePerUnit)),
  };
}

function hasAmount(row: CsvRow, columnIndex: number | undefined): boolean {
  return hasNonZeroDigit(getCell(row, columnIndex));
}

/** With a column of service costs, one row can hold both a fill-up and a service. */
export function describeSpreadsheet(table: CsvTable, columns: ColumnIndexes): TableDescription[] {
  const description: TableDescription = {
    table,
    columns,
    isPriceInHundredths: HUNDREDTHS_HEADER_PATTERN.test(
      normalizeWords(table.getHeader(columns.pricePerUnit)),
    ),
    getVehicle: (row) => ({
      name: getCell(row, columns.vehicleName),
      distanceUnit: detectDistanceUnit(getCell(row, columns.distanceUnit ?? columns.odometer)),
      fuelUnit: detectFuelUnit(getCell(row, columns.fuelUnit ?? columns.volume)),
    }),
    describeRow: (row) => describeRow(row, columns),
  };
  if (columns.serviceCost === undefined) return [description];

  const serviceRows = table.rows.filter((row) => hasAmount(row, columns.serviceCost));
  const otherRows = table.rows.filter(
    (row) =>
      !hasAmount(row, columns.serviceCost) ||
      hasAmount(row, columns.volume ?? columns.pricePerUnit),
  );
  return [
    { ...description, table: new CsvTable(table.headers, otherRows) },
    {
      ...description,
      table: new CsvTable(table.headers, serviceRows),
      columns: { ...columns, totalCost: columns.serviceCost },
      describeRow: (row) => describeServiceRow((field) => getCell(row, columns[field])),
    },
  ];
}

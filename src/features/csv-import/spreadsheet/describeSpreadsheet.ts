import type { DistanceUnit } from '@/src/domain/units';

import type { ColumnIndexes } from './columnFields';
import type { ColumnMatching } from './columnMatching';
import { isTrueForHalf } from './columnProfiles';
import { describeRow, describeServiceRow } from './describeRow';
import { normalizeHeader } from './headerRules';
import type {
  FileDescription,
  NumberField,
  SourceUnits,
  TableDescription,
} from '../formats/ImportFormat';
import { type CsvRow, getCell } from '../parsing/csvRows';
import { CsvTable } from '../parsing/CsvTable';
import { hasNonZeroDigit } from '../parsing/numberColumn';
import { detectDistanceUnit, detectFuelUnit } from '../parsing/unitNames';

const HUNDREDTHS_HEADER_PATTERN = /pence|\bcents?\b|¢|\b[pc]pl\b|\b(p|c|ct) ?(\/|per)|\bp$/;
/** Where distances are in miles, no fuel costs this many pounds or dollars per unit. */
const MIN_PRICE_IN_HUNDREDTHS = 50;

function detectHeaderUnits(table: CsvTable, columns: ColumnIndexes): SourceUnits {
  function getWords(columnIndex: number | undefined): string {
    return normalizeHeader(table.getHeader(columnIndex));
  }

  // A trip or economy header names the odometer's unit too, unless the headers disagree.
  const [otherUnit = null, conflictingUnit] = new Set(
    table.headers.map(detectDistanceUnit).filter(Boolean),
  );
  return {
    distanceUnit:
      detectDistanceUnit(getWords(columns.odometer)) ?? (conflictingUnit ? null : otherUnit),
    fuelUnit:
      detectFuelUnit(getWords(columns.volume)) ?? detectFuelUnit(getWords(columns.pricePerUnit)),
  };
}

function hasAmount(row: CsvRow, columnIndex: number | undefined): boolean {
  return hasNonZeroDigit(getCell(row, columnIndex));
}

/** With a column of service costs, one row can hold both a fill-up and a service. */
function splitServiceCosts(
  description: TableDescription,
  columns: ColumnIndexes,
): TableDescription[] {
  const { table } = description;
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

function findFieldsInHundredths(
  { profiles, columns }: ColumnMatching,
  distanceUnit: DistanceUnit | null,
): NumberField[] {
  return (['pricePerUnit', 'totalCost'] as const).filter((field) => {
    const profile = profiles.find(({ index }) => index === columns[field]);
    if (!profile) return false;
    if (HUNDREDTHS_HEADER_PATTERN.test(normalizeHeader(profile.header))) return true;
    return (
      field === 'pricePerUnit' &&
      distanceUnit === 'mi' &&
      isTrueForHalf(profile.numbers.filter(Boolean), (price) => price >= MIN_PRICE_IN_HUNDREDTHS)
    );
  });
}

/** `distanceUnit` is the owner's answer, if there is one. */
export function describeSpreadsheet(
  table: CsvTable,
  matching: ColumnMatching,
  distanceUnit?: DistanceUnit,
): FileDescription {
  const { columns } = matching;
  const headerUnits = detectHeaderUnits(table, columns);
  const description: TableDescription = {
    table,
    columns,
    fieldsInHundredths: findFieldsInHundredths(matching, distanceUnit ?? headerUnits.distanceUnit),
    getVehicle: (row) => ({
      name: getCell(row, columns.vehicleName),
      distanceUnit: detectDistanceUnit(getCell(row, columns.distanceUnit ?? columns.odometer)),
      fuelUnit: detectFuelUnit(getCell(row, columns.fuelUnit ?? columns.volume)),
    }),
    describeRow: (row) => describeRow(row, columns),
  };
  return { tables: splitServiceCosts(description, columns), headerUnits };
}

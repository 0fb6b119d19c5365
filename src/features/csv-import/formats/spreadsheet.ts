import { UserFacingError } from '@/src/lib/UserFacingError';

import type { ColumnMatching } from './columnMatching';
import { type ColumnField, isKnownHeader } from './headerRules';
import {
  describeSkippedRow,
  type RowDetails,
  SKIP_REASONS,
  type SourceUnits,
  type TableDescription,
} from './ImportFormat';
import { describeService, detectServiceTypes } from './serviceDetails';
import {
  detectDistanceUnit,
  detectFuelUnit,
  isFullTank,
  isMarked,
  joinTexts,
  normalizeText,
} from '../parsing/cellText';
import { type CsvRow, getCell } from '../parsing/csvRows';
import { CsvTable, MAX_HEADER_ROW_COUNT } from '../parsing/CsvTable';
import { isWrittenDate } from '../parsing/dateColumn';
import { hasNonZeroDigit } from '../parsing/numberColumn';

type Columns = ColumnMatching['columns'];
type TextGetter = (field: ColumnField) => string;

const MIN_KNOWN_HEADER_COUNT = 2;
const FUEL_CATEGORY_PATTERN =
  /^((re)?fuel(l?ing)?( ?up)?|gas|gasolin[ae]|petrol|diesel|fill ?up|charg(e|ing)|regular|premium|unleaded|super|e\d+|\d+|tanken|benzina?|essence|carburante?|combusti(ble|vel)|abastecimento)$/;
const HUNDREDTHS_HEADER_PATTERN = /pence|\bcents?\b|¢|\b[pc]pl\b|\b(p|c|ct) ?(\/|per)|\bp$/;

function countKnownHeaders(cells: string[]): number {
  return cells.some(isWrittenDate) ? 0 : cells.filter(isKnownHeader).length;
}

function isDataRow(cells: string[]): boolean {
  return cells.some(isWrittenDate) && cells.filter(hasNonZeroDigit).length >= 2;
}

/** Returns -1 when the file starts with its data. */
function findHeaderIndex(rows: readonly string[][]): number {
  const knownHeaderCounts = rows.map(countKnownHeaders);
  const maxCount = Math.max(...knownHeaderCounts);
  if (maxCount >= MIN_KNOWN_HEADER_COUNT) return knownHeaderCounts.indexOf(maxCount);
  const firstDataIndex = rows.findIndex(isDataRow);
  if (firstDataIndex >= 0) return firstDataIndex - 1;
  throw new UserFacingError(
    'No records were found. The file needs a row of headers, and a date in each row below it.',
  );
}

/** Returns the table below the titles of a file that is in no known format. */
export function findSpreadsheetTable(rows: readonly CsvRow[]): CsvTable {
  const headerIndex = findHeaderIndex(
    rows.slice(0, MAX_HEADER_ROW_COUNT).map(({ cells }) => cells),
  );
  const dataRows = rows.slice(headerIndex + 1);
  const [firstDataRow] = dataRows;
  if (!firstDataRow) throw new UserFacingError('The file has headers but no records.');
  const headers = rows[headerIndex]?.cells ?? firstDataRow.cells.map(() => '');
  return new CsvTable(headers, dataRows);
}

/** Returns the units that the headers name. The owner can change them. */
export function detectHeaderUnits(table: CsvTable, columns: Columns): SourceUnits {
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

function describeFuelRow(getText: TextGetter): RowDetails {
  // In a "Partial" column, "yes" means partial and so does the word itself.
  const isPartial = isMarked(getText('partialTank')) && !/^full/i.test(getText('partialTank'));
  return {
    kind: 'fuel',
    fullTank:
      isFullTank(getText('fullTank')) && !isPartial && !/^partial/i.test(getText('category')),
    missedPrevious: isMarked(getText('missedPrevious')),
    note: joinTexts([getText('shop'), getText('title'), getText('note')]),
  };
}

function describeServiceRow(getText: TextGetter): RowDetails {
  return describeService({
    title: getText('title'),
    category: getText('category'),
    shop: getText('shop'),
    notes: getText('note'),
  });
}

/** Describes a row that has no amount of fuel, no title and no category. */
function describeUnlabeledRow(getText: TextGetter, columns: Columns): RowDetails {
  // The pipeline reports what such a fill-up lacks, and keeps it out of the economy.
  if (!/^[-0.,]*$/.test(getText('volume'))) return describeFuelRow(getText);
  if (detectServiceTypes(getText('note')).length > 0) {
    return describeService({ title: getText('note'), shop: getText('shop') });
  }
  if ((columns.volume ?? columns.pricePerUnit) === undefined) {
    return columns.totalCost === undefined ? { kind: 'odometer' } : describeServiceRow(getText);
  }
  return hasNonZeroDigit(getText('totalCost'))
    ? describeFuelRow(getText)
    : describeSkippedRow('The row has no volume or cost.');
}

function describeRow(row: CsvRow, columns: Columns): RowDetails {
  const getText: TextGetter = (field) => getCell(row, columns[field]);
  if (hasNonZeroDigit(getText('volume') + getText('pricePerUnit'))) return describeFuelRow(getText);

  const label = normalizeText(getText('category') || getText('title'));
  if (label === '') return describeUnlabeledRow(getText, columns);
  if (FUEL_CATEGORY_PATTERN.test(label)) return describeFuelRow(getText);
  if (/^(purchase|bought|sale|sold)$/.test(label)) return describeSkippedRow(SKIP_REASONS.purchase);
  if (/^(income|refund)$/.test(label)) return describeSkippedRow(SKIP_REASONS.income);
  return label === 'trip' ? describeSkippedRow(SKIP_REASONS.trip) : describeServiceRow(getText);
}

function hasAmount(row: CsvRow, columnIndex: number | undefined): boolean {
  return hasNonZeroDigit(getCell(row, columnIndex));
}

/** With a column of service costs, one row can hold both a fill-up and a service. */
export function describeSpreadsheet(table: CsvTable, columns: Columns): TableDescription[] {
  const description: TableDescription = {
    table,
    columns,
    isPriceInHundredths: HUNDREDTHS_HEADER_PATTERN.test(
      normalizeText(table.getHeader(columns.pricePerUnit)),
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

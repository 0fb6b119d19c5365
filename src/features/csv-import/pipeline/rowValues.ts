import { LIMITS } from '@/src/domain/entities';
import type { LocalDate } from '@/src/domain/localDate';
import type { RecordKind } from '@/src/domain/logRecords';
import type { DecimalMark } from '@/src/domain/numberParsing';

import type { RowFailure, RowValues } from './buildRecord';
import type { NumberField, TableDescription } from '../formats/ImportFormat';
import { truncateText } from '../parsing/cellText';
import { type CsvRow, getCell } from '../parsing/csvRows';
import { type DateOrder, parseDate } from '../parsing/dateColumn';
import { createNumberParser, detectDecimalMark, type NumberParser } from '../parsing/numberColumn';
import { COLUMN_LABELS } from '../spreadsheet/columnFields';

/** What the phone contributes to reading a file. */
export type ImportEnvironment = { today: LocalDate; groupingSeparator: string };

export type ValueReader = (row: CsvRow, kind: RecordKind) => RowValues | RowFailure;

const MAX_QUOTED_LENGTH = 24;

/** The unit price is last, because it is needed only when the volume or the total is absent. */
const FIELDS_BY_KIND: Record<RecordKind, NumberField[]> = {
  fuel: ['odometer', 'volume', 'totalCost', 'pricePerUnit'],
  service: ['odometer', 'totalCost'],
  odometer: ['odometer'],
};

function createNumberParsers(
  { table, columns }: TableDescription,
  regionSeparator: string,
): Record<NumberField, NumberParser> {
  function detectMark(field: NumberField): DecimalMark | null {
    return detectDecimalMark(table.getValues(columns[field]));
  }

  const volumeMark = detectMark('volume');
  const priceMark = detectMark('pricePerUnit');
  // For a total such as 1.534, the other columns are better evidence than the phone's region.
  const tableMark = volumeMark ?? priceMark;
  const groupingSeparator = tableMark ? { '.': ',', ',': '.' }[tableMark] : regionSeparator;
  return {
    odometer: createNumberParser(detectMark('odometer'), 'distance', groupingSeparator),
    volume: createNumberParser(volumeMark, 'quantity', groupingSeparator),
    pricePerUnit: createNumberParser(priceMark, 'quantity', groupingSeparator),
    totalCost: createNumberParser(detectMark('totalCost'), 'money', groupingSeparator),
  };
}

function validateNumber(value: number | null): string | null {
  if (value === null) return null;
  if (Number.isNaN(value)) return 'is not a number';
  if (value < 0) return 'is negative';
  return value > LIMITS.money ? 'is too large' : null;
}

function createFailure(field: keyof RowValues, text: string, errorText: string): RowFailure {
  const label = COLUMN_LABELS[field].toLowerCase();
  if (text === '') return { reason: `The ${label} is missing.` };
  return { reason: `The ${label} “${truncateText(text, MAX_QUOTED_LENGTH)}” ${errorText}.` };
}

/** Decides each column's decimal mark once, and returns a reader of one row's date and numbers. */
export function createValueReader(
  description: TableDescription,
  dateOrder: DateOrder,
  environment: ImportEnvironment,
): ValueReader {
  const { table, columns, fieldsInHundredths } = description;
  const parsers = createNumberParsers(description, environment.groupingSeparator);

  return (row, kind) => {
    // An unquoted delimiter inside a value shifts every later cell.
    if (row.cells.slice(table.headers.length).some((cell) => cell.trim())) {
      return { reason: 'The row has more values than there are headers.' };
    }
    const dateText = getCell(row, columns.date);
    const date = parseDate(dateText, dateOrder, environment.today);
    if (!date) return createFailure('date', dateText, 'could not be read');

    const values: RowValues = {
      date,
      odometer: null,
      volume: null,
      pricePerUnit: null,
      totalCost: null,
    };
    for (const field of FIELDS_BY_KIND[kind]) {
      const text = getCell(row, columns[field]);
      const value = parsers[field](text, fieldsInHundredths?.includes(field));
      const errorText = validateNumber(value);
      const isDerivable = field === 'pricePerUnit' && values.volume && values.totalCost;
      if (errorText && !isDerivable) return createFailure(field, text, errorText);
      values[field] = errorText ? null : value;
    }
    return values;
  };
}

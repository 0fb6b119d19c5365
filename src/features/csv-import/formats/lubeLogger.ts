import type { ImportFormat, RowDetails } from './ImportFormat';
import { describeService } from './serviceDetails';
import { joinTexts } from '../parsing/cellText';
import type { CsvRow } from '../parsing/csvRows';
import { type CsvTable, findTable, getColumnKey } from '../parsing/CsvTable';
import { isFullTank, isMarked } from '../parsing/flags';
import { detectDecimalMark } from '../parsing/numberColumn';
import { isKnownHeader } from '../spreadsheet/headerRules';

const COLUMN_KEY_PATTERN =
  /^(date|(initial)?odometer|description|notes|cost|tags|fuel(consumed|economy)|isfilltofull|missedfuelup|(vehicle)?id|(starting|ending)?soc|extrafield.*)$/;

/** An owner's spreadsheet can have LubeLogger's headers too, beside others that must be read. */
function hasSpreadsheetColumns(table: CsvTable): boolean {
  if (table.hasColumns('isfilltofull')) return false;
  return table.headers.some(
    (header, index) =>
      !COLUMN_KEY_PATTERN.test(getColumnKey(header)) &&
      (isKnownHeader(header) || detectDecimalMark(table.getValues(index)) !== null),
  );
}

function describeRow(table: CsvTable, row: CsvRow): RowDetails {
  const notes = joinTexts([table.getText(row, 'notes'), table.getText(row, 'tags')]);
  if (table.hasColumns('fuelconsumed')) {
    return {
      kind: 'fuel',
      fullTank: isFullTank(table.getText(row, 'isfilltofull')),
      missedPrevious: isMarked(table.getText(row, 'missedfuelup')),
      note: notes,
    };
  }
  if (table.hasColumns('initialodometer')) return { kind: 'odometer' };
  return describeService({ title: table.getText(row, 'description'), notes });
}

export const LUBELOGGER_FORMAT: ImportFormat = {
  id: 'lubelogger',
  label: 'LubeLogger export',
  describeFile(rows) {
    const table = findTable(
      rows,
      ['date', 'odometer', 'fuelconsumed'],
      ['date', 'description', 'cost'],
      ['date', 'odometer', 'initialodometer'],
    );
    if (!table || hasSpreadsheetColumns(table)) return null;
    const columns = {
      date: table.findColumn('date'),
      odometer: table.findColumn('odometer'),
      volume: table.findColumn('fuelconsumed'),
      totalCost: table.findColumn('cost'),
    };
    return { tables: [{ table, columns, describeRow: (row) => describeRow(table, row) }] };
  },
};

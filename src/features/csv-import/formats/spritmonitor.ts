import {
  describeSkippedRow,
  type ImportFormat,
  type RowDetails,
  SKIP_REASONS,
  type TableDescription,
} from './ImportFormat';
import { describeService } from './serviceDetails';
import { joinTexts, normalizeWords } from '../parsing/cellText';
import type { CsvRow } from '../parsing/csvRows';
import { type CsvTable, findTable } from '../parsing/CsvTable';
import { findMostFrequent } from '../parsing/findMostFrequent';

type Tank = 'liquid' | 'lpg' | 'battery' | 'gas' | 'adBlue';

/** Every other fuel code is a kind of petrol or diesel. */
const TANKS_BY_FUEL_CODE: Record<number, Tank> = {
  12: 'lpg',
  13: 'gas',
  14: 'gas',
  19: 'battery',
  21: 'adBlue',
  23: 'gas',
  24: 'battery',
};
const PARTIAL_TYPE = 2;
/** "Invalid" and "first fill-up". */
const INTERVAL_OPENING_TYPES = [0, 3];
const DATE_PATTERN = 'dd.MM.yyyy';

function findColumns(table: CsvTable): TableDescription['columns'] {
  return {
    date: table.findColumn('datum', 'date'),
    odometer: table.findColumn('kmstand', 'odometer', 'kilometerstand', 'tachostand'),
    volume: table.findColumn('spritmenge', 'quantity'),
    totalCost: table.findColumn('kosten', 'totalprice', 'gesamtpreis'),
  };
}

/** The file has no exchange rates, so the note names a currency other than the usual one. */
function createNoteGetter(table: CsvTable): (row: CsvRow) => string {
  const usualCurrency = findMostFrequent(table.getValues(table.findColumn('wahrung', 'currency')));
  return (row) => {
    const currency = table.getText(row, 'wahrung', 'currency');
    const currencyNote = currency && currency !== usualCurrency ? `Paid in ${currency}` : '';
    return joinTexts([table.getText(row, 'bemerkung', 'note'), currencyNote]);
  };
}

function describeFuelings(table: CsvTable): TableDescription {
  function getTank(row: CsvRow): Tank {
    return TANKS_BY_FUEL_CODE[Number(table.getText(row, 'kraftstoff', 'fuel'))] ?? 'liquid';
  }

  const getNote = createNoteGetter(table);
  const mainTank = findMostFrequent(
    table.rows.map(getTank).filter((tank) => tank !== 'gas' && tank !== 'adBlue'),
  );
  return {
    table,
    columns: findColumns(table),
    datePattern: DATE_PATTERN,
    getVehicle: () => ({ fuelUnit: mainTank === 'battery' ? 'kWh' : null }),
    describeRow(row): RowDetails {
      if (getTank(row) === 'gas') return describeSkippedRow(SKIP_REASONS.gas);
      if (getTank(row) !== mainTank) return describeSkippedRow(SKIP_REASONS.secondTank);
      const type = parseInt(table.getText(row, 'tankart', 'type'), 10);
      const station = table.getText(row, 'tankstelle', 'company');
      return {
        kind: 'fuel',
        fullTank: type !== PARTIAL_TYPE,
        missedPrevious: INTERVAL_OPENING_TYPES.includes(type),
        note: joinTexts([station, table.getText(row, 'ort', 'location'), getNote(row)]),
      };
    },
  };
}

function describeCosts(table: CsvTable): TableDescription {
  const getNote = createNoteGetter(table);
  return {
    table,
    columns: findColumns(table),
    datePattern: DATE_PATTERN,
    describeRow(row): RowDetails {
      const category = table.getText(row, 'kostenart', 'costtype');
      const words = normalizeWords(category);
      if (/purchase|kaufpreis|anschaffung/.test(words)) {
        return describeSkippedRow(SKIP_REASONS.purchase);
      }
      if (/refund|erstattung|\b(ghg|thg)\b/.test(words)) {
        return describeSkippedRow(SKIP_REASONS.income);
      }
      const title = table.getText(row, 'bezeichnung', 'title');
      return describeService({ title, category, notes: getNote(row) });
    },
  };
}

export const SPRITMONITOR_FORMAT: ImportFormat = {
  id: 'spritmonitor',
  label: 'Spritmonitor export',
  describeFile(rows) {
    const fuelings = findTable(
      rows,
      ['datum', 'kmstand', 'spritmenge', 'tankart'],
      ['date', 'odometer', 'trip', 'quantity', 'totalprice', 'type'],
    );
    if (fuelings) return { tables: [describeFuelings(fuelings)] };
    const costs = findTable(
      rows,
      ['datum', 'kostenart', 'wahrung'],
      ['date', 'costtype', 'totalprice'],
    );
    return costs && { tables: [describeCosts(costs)] };
  },
};

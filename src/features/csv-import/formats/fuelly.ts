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
import { isFullTank, isMarked } from '../parsing/flags';
import { detectDistanceUnit, detectFuelUnit } from '../parsing/unitNames';

const VOLUME_KEYS = ['gallons', 'litres', 'liters', 'kwh'];

function getWebVehicle(table: CsvTable, row: CsvRow): { name: string; model: string } {
  return { name: table.getText(row, 'carname', 'name'), model: table.getText(row, 'model') };
}

function describeWebFuelUps(table: CsvTable): TableDescription {
  const volumeColumn = table.findColumn(...VOLUME_KEYS);
  // The trip column is not imported, but its header names the distance unit.
  const distanceUnit = detectDistanceUnit(
    table.getHeader(table.findColumn('miles', 'km', 'kilometers')),
  );
  const fuelUnit = detectFuelUnit(table.getHeader(volumeColumn));
  return {
    table,
    columns: {
      date: table.findColumn('fuelupdate'),
      odometer: table.findColumn('odometer'),
      volume: volumeColumn,
      pricePerUnit: table.findColumn('price'),
    },
    getVehicle: (row) => ({ ...getWebVehicle(table, row), distanceUnit, fuelUnit }),
    describeRow: (row) => ({
      kind: 'fuel',
      fullTank: !isMarked(table.getText(row, 'partialfuelup')),
      missedPrevious: isMarked(table.getText(row, 'missedfuelup')),
      note: joinTexts(['brand', 'notes', 'tags'].map((key) => table.getText(row, key))),
    }),
  };
}

/** Turns "air_filter,engine_oil" into "Air filter, engine oil". */
function formatServiceNames(text: string): string {
  const names = text.replaceAll('_', ' ').replace(/, ?/g, ', ');
  return names.charAt(0).toUpperCase() + names.slice(1);
}

function describeWebServices(table: CsvTable): TableDescription {
  return {
    table,
    columns: {
      date: table.findColumn('servicedate'),
      odometer: table.findColumn('odometer'),
      totalCost: table.findColumn('price'),
    },
    getVehicle: (row) => getWebVehicle(table, row),
    describeRow(row): RowDetails {
      if (/^(bought|sold)$/.test(normalizeWords(table.getText(row, 'servicetype')))) {
        return describeSkippedRow(SKIP_REASONS.purchase);
      }
      return describeService({
        title: formatServiceNames(table.getText(row, 'subservicetypes')),
        notes: joinTexts([table.getText(row, 'notes'), table.getText(row, 'tags')]),
      });
    },
  };
}

export const FUELLY_WEB_FORMAT: ImportFormat = {
  id: 'fuelly',
  label: 'Fuelly export',
  describeFile(rows) {
    const fuelUps = findTable(rows, ['fuelupdate', 'price']);
    if (fuelUps) return { tables: [describeWebFuelUps(fuelUps)] };
    const services = findTable(rows, ['servicedate', 'subservicetypes']);
    return services && { tables: [describeWebServices(services)] };
  },
};

function describeIosRow(table: CsvTable, row: CsvRow): RowDetails {
  const notes = joinTexts([table.getText(row, 'notes'), table.getText(row, 'tags')]);
  const location = table.getText(row, 'location');
  if (/^(service|expense)/.test(normalizeWords(table.getText(row, 'type')))) {
    return describeService({ title: table.getText(row, 'services'), shop: location, notes });
  }
  const filledUp = table.getText(row, 'filledup');
  const missedPrevious = /reset|missed/i.test(filledUp);
  return {
    kind: 'fuel',
    fullTank: missedPrevious || isFullTank(filledUp),
    missedPrevious,
    note: joinTexts([table.getText(row, 'gasbrand'), location, notes]),
  };
}

function describeIosTable(table: CsvTable): TableDescription {
  return {
    table,
    columns: {
      date: table.findColumn('date'),
      odometer: table.findColumn('odometer'),
      volume: table.findColumn(...VOLUME_KEYS),
      pricePerUnit: table.findColumn('cost/gallon', 'cost/litre', 'cost/liter'),
      totalCost: table.findColumn('totalcost'),
    },
    getVehicle: (row) => ({ name: table.getText(row, 'vehicle') }),
    describeRow: (row) => describeIosRow(table, row),
  };
}

export const FUELLY_IOS_FORMAT: ImportFormat = {
  id: 'fuelly-ios',
  label: 'Fuelly export',
  describeFile(rows) {
    const table = findTable(rows, ['type', 'filledup', 'odometer', 'totalcost']);
    if (!table) return null;
    const fuelUnit = detectFuelUnit(table.getHeader(table.findColumn(...VOLUME_KEYS)));
    return { tables: [describeIosTable(table)], headerUnits: { fuelUnit } };
  },
};

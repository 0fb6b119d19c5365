import { FUEL_AMOUNT_NAMES } from '@/src/domain/fuelAmounts';
import { parseNumber } from '@/src/domain/numberParsing';
import { buildServiceTitle, SERVICE_TYPES, type ServiceType } from '@/src/domain/serviceTypes';
import { CSV_HEADERS } from '@/src/features/export/csvColumns';
import { unescapeFormula } from '@/src/features/export/csvFormulaEscape';

import {
  describeSkippedTable,
  type ImportFormat,
  type RowDetails,
  SKIP_REASONS,
  type TableDescription,
  type VehicleDetails,
} from './ImportFormat';
import { normalizeWords } from '../parsing/cellText';
import type { CsvRow } from '../parsing/csvRows';
import { type CsvTable, findTable, getColumnKey } from '../parsing/CsvTable';
import { isFullTank, isMarked } from '../parsing/flags';
import { detectDistanceUnit, detectFuelUnit } from '../parsing/unitNames';

const HEADERS = {
  ...CSV_HEADERS.vehicles,
  ...CSV_HEADERS.reminders,
  ...CSV_HEADERS.serviceEntries,
  ...CSV_HEADERS.fuelEntries,
};

const KEYS = Object.fromEntries(
  Object.entries(HEADERS).map(([field, header]) => [field, getColumnKey(header)]),
) as typeof HEADERS;

/** Returns the text as it was stored: untrimmed, and without the export's formula escape. */
function getStoredText(table: CsvTable, row: CsvRow, key: string): string {
  return unescapeFormula(row.cells[table.columnKeys.indexOf(key)] ?? '');
}

function getVehicle(table: CsvTable, row: CsvRow): VehicleDetails {
  return {
    id: getStoredText(table, row, KEYS.vehicleId).trim(),
    name: getStoredText(table, row, KEYS.vehicleName),
    distanceUnit: detectDistanceUnit(table.getText(row, KEYS.distanceUnit)),
    fuelUnit: detectFuelUnit(table.getText(row, KEYS.fuelUnit)),
  };
}

function getListedVehicle(table: CsvTable, row: CsvRow): VehicleDetails {
  return {
    ...getVehicle(table, row),
    make: getStoredText(table, row, KEYS.make),
    model: getStoredText(table, row, KEYS.model),
    year: Number(table.getText(row, KEYS.year)),
    plate: getStoredText(table, row, KEYS.plate),
    vin: getStoredText(table, row, KEYS.vin),
    startOdometer:
      parseNumber(table.getText(row, KEYS.startOdometer), 'distance', ',') ?? undefined,
    archived: isMarked(table.getText(row, KEYS.archived)),
  };
}

function parseServiceTypes(text: string): ServiceType[] {
  const types = normalizeWords(text)
    .split(' ')
    .flatMap((word) => SERVICE_TYPES.filter((type) => type === word));
  return types.length > 0 ? types : ['other'];
}

function describeRow(table: CsvTable, row: CsvRow): RowDetails {
  if (table.hasColumns(KEYS.volume)) {
    return {
      kind: 'fuel',
      fullTank: isFullTank(table.getText(row, KEYS.fullTank)),
      missedPrevious: isMarked(table.getText(row, KEYS.missedPrevious)),
      note: getStoredText(table, row, KEYS.note),
      calculatedAmount: FUEL_AMOUNT_NAMES.find(
        (name) => name === table.getText(row, KEYS.calculatedAmount),
      ),
    };
  }
  if (!table.hasColumns(KEYS.cost)) return { kind: 'odometer' };
  const types = parseServiceTypes(table.getText(row, KEYS.types));
  return {
    kind: 'service',
    types,
    title: getStoredText(table, row, KEYS.title) || buildServiceTitle(types),
    shop: getStoredText(table, row, KEYS.shop),
    notes: getStoredText(table, row, KEYS.notes),
  };
}

function describeEntries(table: CsvTable): TableDescription {
  return {
    table,
    columns: {
      date: table.findColumn(KEYS.date),
      odometer: table.findColumn(KEYS.odometer),
      volume: table.findColumn(KEYS.volume),
      pricePerUnit: table.findColumn(KEYS.pricePerUnit),
      totalCost: table.findColumn(KEYS.totalCost, KEYS.cost),
    },
    hasExactValues: true,
    getVehicle: (row) => getVehicle(table, row),
    describeRow: (row) => describeRow(table, row),
  };
}

export const BRIMLOG_FORMAT: ImportFormat = {
  id: 'brimlog',
  label: 'Brimlog export',
  describeFile(rows) {
    const table = findTable(rows, [KEYS.vehicleName, KEYS.vehicleId, KEYS.distanceUnit]);
    if (!table) return null;
    if (table.hasColumns(KEYS.startOdometer)) {
      return { tables: [], vehicles: table.rows.map((row) => getListedVehicle(table, row)) };
    }
    if (table.hasColumns(KEYS.intervalDistance)) {
      return { tables: [describeSkippedTable(table, SKIP_REASONS.reminder)] };
    }
    return { tables: [describeEntries(table)] };
  },
};

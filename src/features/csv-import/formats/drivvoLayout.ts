import type { VehicleDetails } from './ImportFormat';
import { type CsvRow, getCell } from '../parsing/csvRows';
import type { CsvSection } from '../parsing/csvSections';
import { CsvTable } from '../parsing/CsvTable';
import { isWrittenDate } from '../parsing/dateColumn';
import { detectDistanceUnit } from '../parsing/unitNames';
import { findColumnByHeader } from '../spreadsheet/headerRules';

/** The first columns of every section that holds entries. */
export const ENTRY_COLUMNS = { odometer: 0, date: 1 };
const WEB_VEHICLE_COLUMNS = {
  name: 0,
  make: 3,
  model: 4,
  plate: 5,
  year: 6,
  distanceUnit: 8,
  vin: 9,
};

export type DrivvoSection = CsvSection & { isWebLayout: boolean };

/** The web export writes non-ASCII characters as `%uXXXX` or `%XX`. */
function decodeEscapes(text: string): string {
  return text.replace(/%(u[\dA-F]{4}|[A-F][\dA-F])/g, (_, code: string) =>
    String.fromCharCode(parseInt(code.replace('u', ''), 16)),
  );
}

function moveFirstCellToEnd(cells: readonly string[], cellCount: number): string[] {
  return Array.from({ length: cellCount }, (_, index) =>
    decodeEscapes(cells[(index + 1) % cellCount] ?? ''),
  );
}

/** Moves the web layout's leading vehicle name to the end, so that both layouts share indexes. */
export function normalizeLayout(section: CsvSection): DrivvoSection {
  const { headers, rows } = section.table;
  const isWebLayout =
    !section.title.startsWith('##') && !isWrittenDate(getCell(rows[0], ENTRY_COLUMNS.date));
  if (!isWebLayout) return { ...section, isWebLayout };
  const table = new CsvTable(
    moveFirstCellToEnd(headers, headers.length),
    rows.map((row) => ({ ...row, cells: moveFirstCellToEnd(row.cells, headers.length) })),
  );
  return { ...section, table, isWebLayout };
}

function getWebVehicle(name: string, vehicleRows: readonly CsvRow[]): VehicleDetails {
  const columns = WEB_VEHICLE_COLUMNS;
  const row = vehicleRows.find(
    (candidate) => decodeEscapes(getCell(candidate, columns.name)) === name,
  );
  return {
    name,
    make: decodeEscapes(getCell(row, columns.make)),
    model: decodeEscapes(getCell(row, columns.model)),
    plate: decodeEscapes(getCell(row, columns.plate)),
    year: Number(getCell(row, columns.year)),
    vin: getCell(row, columns.vin),
    distanceUnit: detectDistanceUnit(getCell(row, columns.distanceUnit)),
  };
}

export function createVehicleGetter(
  { table, isWebLayout }: DrivvoSection,
  vehicleRows: readonly CsvRow[],
): (row: CsvRow) => VehicleDetails {
  if (isWebLayout) {
    return (row) => getWebVehicle(getCell(row, table.headers.length - 1), vehicleRows);
  }
  const nameColumn = findColumnByHeader(table, 'vehicleName');
  const onlyName = vehicleRows.length === 1 ? getCell(vehicleRows[0], 0) : '';
  const distanceUnit = detectDistanceUnit(table.getHeader(ENTRY_COLUMNS.odometer));
  return (row) => ({ name: getCell(row, nameColumn) || onlyName, distanceUnit });
}

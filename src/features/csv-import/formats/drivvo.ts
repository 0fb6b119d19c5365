import { findColumnByHeader } from './headerRules';
import {
  describeSkippedTable,
  describeUnknownSection,
  type ImportFormat,
  SKIP_REASONS,
  type TableDescription,
  type VehicleDetails,
} from './ImportFormat';
import { describeService } from './serviceDetails';
import {
  detectDistanceUnit,
  detectFuelUnit,
  joinTexts,
  normalizeText,
  parseFlag,
  type SourceFuelUnit,
} from '../parsing/cellText';
import { type CsvRow, getCell } from '../parsing/csvRows';
import { type CsvSection, CsvTable, splitSections } from '../parsing/CsvTable';
import { isWrittenDate } from '../parsing/dateColumn';
import { hasNonZeroDigit } from '../parsing/numberColumn';

// Drivvo translates its headers, so columns are read by index.
const FUEL_COLUMNS = { odometer: 0, date: 1, pricePerUnit: 3, totalCost: 4, volume: 5 };
const FUEL_DETAIL_COLUMNS = { fuelName: 2, fullTank: 6, secondVolume: 10, secondFullTank: 11 };
const SERVICE_COLUMNS = { odometer: 0, date: 1, totalCost: 2 };
const SERVICE_DETAIL_COLUMNS = { category: 3, shop: 4 };
const WEB_VEHICLE_COLUMNS = {
  name: 0,
  make: 3,
  model: 4,
  plate: 5,
  year: 6,
  distanceUnit: 8,
  vin: 9,
};

const VEHICLE_SECTION_PATTERN = /^(vehic|veic|fahrzeug|voertuig|pojazd)/;
const FUEL_SECTION_PATTERN = /^(refuel|(re)?abastec)/;
const SERVICE_SECTION_PATTERN =
  /^(expense|ser[vw]i|despesa|gasto|depense|entretien|spes[ae]|ausgabe|wartung|uitgave|onderhoud|wydat|расход|сервис)/;

type DrivvoSection = CsvSection & { isWebLayout: boolean };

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
function normalizeLayout(section: CsvSection): DrivvoSection {
  const { headers, rows } = section.table;
  const isWebLayout =
    !section.title.startsWith('##') && !isWrittenDate(getCell(rows[0], FUEL_COLUMNS.date));
  if (!isWebLayout) return { ...section, isWebLayout };
  const table = new CsvTable(
    moveFirstCellToEnd(headers, headers.length),
    rows.map((row) => ({ ...row, cells: moveFirstCellToEnd(row.cells, headers.length) })),
  );
  return { ...section, table, isWebLayout };
}

/** In any language, the three fuels of a fill-up repeat the same volume header. */
function isFuelSection({ key, table }: CsvSection): boolean {
  const volumeKey = table.columnKeys[FUEL_COLUMNS.volume];
  if (!volumeKey) return false;
  return (
    FUEL_SECTION_PATTERN.test(key) ||
    volumeKey === table.columnKeys[FUEL_DETAIL_COLUMNS.secondVolume]
  );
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

function createVehicleGetter(
  { table, isWebLayout }: DrivvoSection,
  vehicleRows: readonly CsvRow[],
): (row: CsvRow) => VehicleDetails {
  if (isWebLayout)
    return (row) => getWebVehicle(getCell(row, table.headers.length - 1), vehicleRows);
  const nameColumn = findColumnByHeader(table, 'vehicleName');
  const onlyName = vehicleRows.length === 1 ? getCell(vehicleRows[0], 0) : '';
  const distanceUnit = detectDistanceUnit(table.getHeader(FUEL_COLUMNS.odometer));
  return (row) => ({ name: getCell(row, nameColumn) || onlyName, distanceUnit });
}

/** The header names one unit, but gas and electricity rows are in units of their own. */
function detectUnitFromFuelName(fuelName: string): SourceFuelUnit | null {
  const words = normalizeText(fuelName);
  if (/\b(cng|gnv|gnc|metano|erdgas)\b|метан/.test(words)) return 'kg';
  return /^ele[ck]?t+ri|электр/.test(words) ? 'kWh' : null;
}

function describeFuelSection(
  section: DrivvoSection,
  vehicleRows: readonly CsvRow[],
): TableDescription[] {
  const { table, isWebLayout } = section;
  const { fuelName, fullTank, secondVolume, secondFullTank } = FUEL_DETAIL_COLUMNS;
  const getVehicle = createVehicleGetter(section, vehicleRows);
  // The web layout says "gal" whatever the unit is.
  const headerUnit = isWebLayout
    ? null
    : detectFuelUnit(table.getHeader(FUEL_COLUMNS.pricePerUnit));
  const noteColumns = [findColumnByHeader(table, 'shop'), findColumnByHeader(table, 'note')];
  const secondFuelRows = table.rows.filter((row) => hasNonZeroDigit(getCell(row, secondVolume)));
  // The flag of an unused second fuel holds the language's word for "no".
  const singleFuelRow = table.rows.find((row) => !hasNonZeroDigit(getCell(row, secondVolume)));
  const noWord = getCell(singleFuelRow, secondFullTank) || null;

  const fuelDescription: TableDescription = {
    table,
    columns: FUEL_COLUMNS,
    getVehicle: (row) => ({
      ...getVehicle(row),
      fuelUnit: detectUnitFromFuelName(getCell(row, fuelName)) ?? headerUnit,
    }),
    describeRow: (row) => ({
      kind: 'fuel',
      fullTank: parseFlag(getCell(row, fullTank)) ?? getCell(row, fullTank) !== noWord,
      missedPrevious: false,
      note: joinTexts(noteColumns.map((column) => getCell(row, column))),
    }),
  };
  const secondFuelTable = new CsvTable(table.headers, secondFuelRows);
  return [fuelDescription, describeSkippedTable(secondFuelTable, SKIP_REASONS.secondTank)];
}

function describeServiceSection(
  section: DrivvoSection,
  vehicleRows: readonly CsvRow[],
): TableDescription {
  const { table } = section;
  const firstOptionalColumn = SERVICE_DETAIL_COLUMNS.shop + 1;
  const titleColumn = findColumnByHeader(table, 'title', firstOptionalColumn);
  const notesColumn = findColumnByHeader(table, 'note', firstOptionalColumn);
  return {
    table,
    columns: SERVICE_COLUMNS,
    getVehicle: createVehicleGetter(section, vehicleRows),
    describeRow: (row) =>
      describeService({
        title: getCell(row, titleColumn),
        category: getCell(row, SERVICE_DETAIL_COLUMNS.category),
        shop: getCell(row, SERVICE_DETAIL_COLUMNS.shop),
        notes: getCell(row, notesColumn),
      }),
  };
}

function isServiceSection({ key, table }: CsvSection): boolean {
  return (
    SERVICE_SECTION_PATTERN.test(key) &&
    findColumnByHeader(table, 'date') !== SERVICE_COLUMNS.odometer
  );
}

export const DRIVVO_FORMAT: ImportFormat = {
  id: 'drivvo',
  label: 'Drivvo export',
  describeFile(rows) {
    const allSections = splitSections(rows, /^#/);
    const vehicleSection = allSections.find(({ key }) => VEHICLE_SECTION_PATTERN.test(key));
    const vehicleRows = vehicleSection?.table.rows ?? [];
    const sections = allSections
      .filter((section) => section !== vehicleSection)
      .map(normalizeLayout);
    if (!sections.some((section) => isFuelSection(section) || isServiceSection(section)))
      return null;

    const tables = sections.flatMap((section) => {
      if (isFuelSection(section)) return describeFuelSection(section, vehicleRows);
      if (isServiceSection(section)) return describeServiceSection(section, vehicleRows);
      return describeUnknownSection(section.table, section.title.replaceAll('#', ''));
    });
    return { tables };
  },
};

import {
  createVehicleGetter,
  type DrivvoSection,
  ENTRY_COLUMNS,
  normalizeLayout,
} from './drivvoLayout';
import {
  describeSkippedTable,
  describeUnknownSection,
  type ImportFormat,
  SKIP_REASONS,
  type TableDescription,
} from './ImportFormat';
import { describeService } from './serviceDetails';
import { joinTexts, normalizeWords } from '../parsing/cellText';
import { type CsvRow, getCell } from '../parsing/csvRows';
import { type CsvSection, splitSections } from '../parsing/csvSections';
import { CsvTable } from '../parsing/CsvTable';
import { parseFlag } from '../parsing/flags';
import { hasNonZeroDigit } from '../parsing/numberColumn';
import { detectFuelUnit, type SourceFuelUnit } from '../parsing/unitNames';
import { findColumnByHeader } from '../spreadsheet/headerRules';

// Drivvo translates its headers, so columns are read by index.
const FUEL_COLUMNS = { ...ENTRY_COLUMNS, pricePerUnit: 3, totalCost: 4, volume: 5 };
const FUEL_DETAIL_COLUMNS = { fuelName: 2, fullTank: 6, secondVolume: 10, secondFullTank: 11 };
const SERVICE_COLUMNS = { ...ENTRY_COLUMNS, totalCost: 2 };
const SERVICE_DETAIL_COLUMNS = { category: 3, shop: 4 };
// These columns move between versions, so the indexes apply only when no header is recognised.
const STATION_AND_NOTE_COLUMNS_BY_COLUMN_COUNT: Record<number, number[]> = {
  21: [18, 20],
  29: [23, 27],
  30: [23, 27],
  31: [24, 28],
};
const LATEST_NOTES_COLUMNS = { service: 7, expense: 8 };

const VEHICLE_SECTION_PATTERN = /^(vehic|veic|fahrzeug|voertuig|pojazd)/;
const FUEL_SECTION_PATTERN = /^(refuell?ing|(re)?abasteci\w+to)s?$/;
const SERVICE_SECTION_PATTERN =
  /^(expense|ser[vw]i|despesa|gasto|depense|entretien|spes[ae]|ausgabe|wartung|uitgave|onderhoud|wydat|расход|сервис).{0,4}$/;

/** In any language, the three fuels of a fill-up repeat the same volume header. */
function isFuelSection({ key, table }: CsvSection): boolean {
  const volumeKey = table.columnKeys[FUEL_COLUMNS.volume];
  if (!volumeKey) return false;
  return (
    FUEL_SECTION_PATTERN.test(key) ||
    volumeKey === table.columnKeys[FUEL_DETAIL_COLUMNS.secondVolume]
  );
}

/** The header names one unit, but gas and electricity rows are in units of their own. */
function detectUnitFromFuelName(fuelName: string): SourceFuelUnit | null {
  const words = normalizeWords(fuelName);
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
  const [stationColumn, noteColumn] =
    STATION_AND_NOTE_COLUMNS_BY_COLUMN_COUNT[table.headers.length] ?? [];
  const noteColumns = [
    findColumnByHeader(table, 'shop') ?? stationColumn,
    findColumnByHeader(table, 'note') ?? noteColumn,
  ];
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
  const { key, table } = section;
  const firstOptionalColumn = SERVICE_DETAIL_COLUMNS.shop + 1;
  const titleColumn = findColumnByHeader(table, 'title', firstOptionalColumn);
  const notesColumn =
    findColumnByHeader(table, 'note', firstOptionalColumn) ??
    Math.min(LATEST_NOTES_COLUMNS[key === 'expense' ? key : 'service'], table.headers.length - 1);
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

/** A spreadsheet can have the same title, with its date in another column. */
function isServiceSection({ key, table }: CsvSection): boolean {
  const dateColumn = findColumnByHeader(table, 'date') ?? SERVICE_COLUMNS.date;
  return SERVICE_SECTION_PATTERN.test(key) && dateColumn === SERVICE_COLUMNS.date;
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
    if (!sections.some((section) => isFuelSection(section) || isServiceSection(section))) {
      return null;
    }

    const tables = sections.flatMap((section) => {
      if (isFuelSection(section)) return describeFuelSection(section, vehicleRows);
      if (isServiceSection(section)) return describeServiceSection(section, vehicleRows);
      return describeUnknownSection(section.table, section.title.replaceAll('#', ''));
    });
    return { tables };
  },
};

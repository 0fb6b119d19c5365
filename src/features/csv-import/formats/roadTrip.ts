import {
  describeSkippedRow,
  describeSkippedTable,
  describeUnknownSection,
  type ImportFormat,
  type RowDetails,
  SKIP_REASONS,
  type TableDescription,
  type VehicleDetails,
} from './ImportFormat';
import { describeService } from './serviceDetails';
import { joinTexts } from '../parsing/cellText';
import { type CsvRow, getCell } from '../parsing/csvRows';
import { type CsvSection, splitSections } from '../parsing/csvSections';
import { type CsvTable, MAX_HEADER_ROW_COUNT } from '../parsing/CsvTable';
import { isMarked } from '../parsing/flags';
import { detectDistanceUnit, detectFuelUnit } from '../parsing/unitNames';

// Road Trip translates its section titles and headers, and later versions only append columns.
const SECTION_KEYS = ['fuelrecords', 'maintenancerecords', 'roadtrips', 'vehicle'];
const FUEL_COLUMNS = { odometer: 0, date: 2, volume: 3, pricePerUnit: 5, totalCost: 6 };
const FUEL_DETAIL_COLUMNS = {
  fuelUnit: 4,
  partial: 7,
  note: 9,
  location: 11,
  reset: 14,
  currency: 17,
  tankNumber: 26,
};
const SERVICE_COLUMNS = { date: 1, odometer: 2, totalCost: 3 };
const SERVICE_DETAIL_COLUMNS = { title: 0, note: 4, location: 5, subtype: 7, currency: 13 };
const VEHICLE_COLUMNS = { name: 0, distanceUnit: 1, fuelUnit: 5 };

/** The currency cell is empty for the home currency. */
function getNote(row: CsvRow, columns: { note: number; currency: number }): string {
  const currency = getCell(row, columns.currency);
  return joinTexts([getCell(row, columns.note), currency && `Paid in ${currency}`]);
}

function describeFuelRecords(table: CsvTable, vehicle: VehicleDetails): TableDescription {
  const columns = FUEL_DETAIL_COLUMNS;
  const [firstTankNumber = ''] = table.getValues(columns.tankNumber).sort();
  return {
    table,
    columns: FUEL_COLUMNS,
    getVehicle: (row) => ({ ...vehicle, fuelUnit: detectFuelUnit(getCell(row, columns.fuelUnit)) }),
    describeRow(row): RowDetails {
      if (getCell(row, columns.tankNumber) > firstTankNumber) {
        return describeSkippedRow(SKIP_REASONS.secondTank);
      }
      return {
        kind: 'fuel',
        fullTank: !isMarked(getCell(row, columns.partial)),
        missedPrevious: isMarked(getCell(row, columns.reset)),
        note: joinTexts([getCell(row, columns.location), getNote(row, columns)]),
      };
    },
  };
}

function describeMaintenanceRecords(table: CsvTable, vehicle: VehicleDetails): TableDescription {
  const columns = SERVICE_DETAIL_COLUMNS;
  return {
    table,
    columns: SERVICE_COLUMNS,
    getVehicle: () => vehicle,
    describeRow: (row) =>
      describeService({
        title: getCell(row, columns.title),
        category: getCell(row, columns.subtype),
        shop: getCell(row, columns.location),
        notes: getNote(row, columns),
      }),
  };
}

/** Gives translated sections their English keys, by position. */
function splitRoadTripSections(rows: readonly CsvRow[]): CsvSection[] {
  const englishSections = splitSections(rows, /^[A-Z ]+$/);
  if (englishSections.some(({ key }) => key.endsWith('records'))) return englishSections;
  return splitSections(rows, /^\D+$/).map((section, index) => ({
    ...section,
    key: SECTION_KEYS[index] ?? section.key,
  }));
}

function getVehicle(sections: readonly CsvSection[]): VehicleDetails {
  const row = sections.find(({ key }) => key === 'vehicle')?.table.rows[0];
  const odometerHeader = sections[0]?.table.getHeader(FUEL_COLUMNS.odometer) ?? '';
  return {
    name: getCell(row, VEHICLE_COLUMNS.name),
    distanceUnit: detectDistanceUnit(getCell(row, VEHICLE_COLUMNS.distanceUnit) || odometerHeader),
    fuelUnit: detectFuelUnit(getCell(row, VEHICLE_COLUMNS.fuelUnit)),
  };
}

export const ROAD_TRIP_FORMAT: ImportFormat = {
  id: 'roadtrip',
  label: 'Road Trip export',
  describeFile(rows) {
    const signatureIndex = rows
      .slice(0, MAX_HEADER_ROW_COUNT)
      .findIndex((row) => /^road trip csv/i.test(getCell(row, 0)));
    if (signatureIndex < 0) return null;

    const sections = splitRoadTripSections(rows.slice(signatureIndex + 1));
    const vehicle = getVehicle(sections);
    const tables = sections
      .filter(({ key }) => key !== 'vehicle')
      .map(({ key, title, table }) => {
        if (key === 'fuelrecords') return describeFuelRecords(table, vehicle);
        if (key === 'maintenancerecords') return describeMaintenanceRecords(table, vehicle);
        if (key === 'roadtrips') return describeSkippedTable(table, SKIP_REASONS.trip);
        return describeUnknownSection(table, title);
      });
    return { tables };
  },
};

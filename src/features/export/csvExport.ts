import { unparse } from 'papaparse';

import { ECONOMY_UNIT_LABELS } from '@/src/constants/wording';
import { roundDecimal } from '@/src/domain/decimal';
import { calculateFuelIntervals } from '@/src/domain/economy';
import type { GarageRecords, Settings, Vehicle, VehicleRecords } from '@/src/domain/entities';
import { filterRecordsByVehicle } from '@/src/domain/garageRecords';
import { type DateRange, isDateInRange, type LocalDate } from '@/src/domain/localDate';
import { createPhotoLookup } from '@/src/domain/photoLookup';
import { getDueDate, getDueOdometer } from '@/src/domain/reminderStatus';
import { convertEconomy, getEconomyUnit } from '@/src/domain/units';

import { CSV_HEADERS, type CsvKind } from './csvColumns';
import { FORMULA_PATTERN } from './csvFormulaEscape';

type CsvRow<Kind extends CsvKind> = Record<keyof (typeof CSV_HEADERS)[Kind], unknown>;

/** One vehicle's records. */
type RowSource = VehicleRecords & {
  vehicle: Vehicle;
  settings: Settings;
  isInRange(entry: { date: LocalDate }): boolean;
};

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

function buildFuelRows(source: RowSource): CsvRow<'fuelEntries'>[] {
  const { vehicle, settings, fuelEntries } = source;
  const getPhotos = createPhotoLookup(source.photos);
  const economyUnit = getEconomyUnit(vehicle, settings.economyDisplay);
  // Uses all fill-ups, because an interval can open before the date range.
  const economyByEntryId = new Map(
    calculateFuelIntervals(fuelEntries).map(({ closingEntryId, economy }) => [
      closingEntryId,
      roundDecimal(convertEconomy(economy, vehicle, economyUnit), 2),
    ]),
  );
  return fuelEntries.filter(source.isInRange).map((entry) => ({
    vehicleName: vehicle.name,
    distanceUnit: vehicle.distanceUnit,
    fuelUnit: vehicle.fuelUnit,
    currencySymbol: settings.currencySymbol,
    economy: economyByEntryId.get(entry.id),
    economyUnit: ECONOMY_UNIT_LABELS[economyUnit],
    photoCount: getPhotos('fuel', entry.id).length,
    ...entry,
    totalCost: entry.totalCost.toFixed(2),
  }));
}

function buildServiceRows(source: RowSource): CsvRow<'serviceEntries'>[] {
  const { vehicle, settings, serviceEntries } = source;
  const getPhotos = createPhotoLookup(source.photos);
  return serviceEntries.filter(source.isInRange).map((entry) => ({
    vehicleName: vehicle.name,
    distanceUnit: vehicle.distanceUnit,
    fuelUnit: vehicle.fuelUnit,
    currencySymbol: settings.currencySymbol,
    photoCount: getPhotos('service', entry.id).length,
    ...entry,
    types: entry.types.join(', '),
    cost: entry.cost.toFixed(2),
  }));
}

function buildOdometerRows(source: RowSource): CsvRow<'odometerEntries'>[] {
  const { vehicle, odometerEntries } = source;
  return odometerEntries.filter(source.isInRange).map((entry) => ({
    vehicleName: vehicle.name,
    distanceUnit: vehicle.distanceUnit,
    fuelUnit: vehicle.fuelUnit,
    ...entry,
  }));
}

function buildReminderRows({ vehicle, reminders }: RowSource): CsvRow<'reminders'>[] {
  return reminders.map((reminder) => ({
    vehicleName: vehicle.name,
    distanceUnit: vehicle.distanceUnit,
    dueOdometer: getDueOdometer(reminder),
    dueDate: getDueDate(reminder),
    ...reminder,
  }));
}

const ROW_BUILDERS: Record<CsvKind, (source: RowSource) => Record<string, unknown>[]> = {
  fuelEntries: buildFuelRows,
  serviceEntries: buildServiceRows,
  odometerEntries: buildOdometerRows,
  reminders: buildReminderRows,
  vehicles: ({ vehicle }) => [vehicle],
};

/**
 * Returns the CSV text of one record kind, grouped by vehicle. `records` must be in the
 * Repository's order. `dateRange` filters entries only: reminders and vehicles have no date.
 */
export function buildCsv(
  kind: CsvKind,
  records: GarageRecords,
  settings: Settings,
  dateRange: DateRange | null = null,
): string {
  function isInRange({ date }: { date: LocalDate }): boolean {
    return dateRange === null || isDateInRange(date, dateRange);
  }

  const fields = Object.keys(CSV_HEADERS[kind]);
  const rows = records.vehicles.flatMap((vehicle) => {
    const source = { ...filterRecordsByVehicle(records, vehicle.id), vehicle, settings, isInRange };
    return ROW_BUILDERS[kind](source).map((row) => fields.map((field) => row[field]));
  });
  const table = [Object.values(CSV_HEADERS[kind]), ...rows];
  return `${BYTE_ORDER_MARK}${unparse(table, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

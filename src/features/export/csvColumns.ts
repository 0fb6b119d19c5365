import type {
  FuelEntry,
  OdometerEntry,
  Reminder,
  ServiceEntry,
  Vehicle,
} from '@/src/domain/entities';

/** Maps each field to its header, in column order. The type requires every field of `Entity`. */
type CsvHeaders<Entity, DerivedField extends string> = Record<keyof Entity | DerivedField, string>;

type VehicleField = 'vehicleName' | 'distanceUnit';

const ENTRY_HEADERS = {
  vehicleName: 'Vehicle',
  date: 'Date',
  odometer: 'Odometer',
  distanceUnit: 'Distance unit',
};

const IDENTITY_HEADERS = { id: 'ID', vehicleId: 'Vehicle ID', createdAt: 'Created at' };

export const CSV_HEADERS = {
  fuelEntries: {
    ...ENTRY_HEADERS,
    volume: 'Volume',
    fuelUnit: 'Fuel unit',
    pricePerUnit: 'Price per unit',
    totalCost: 'Total cost',
    currencySymbol: 'Currency',
    fullTank: 'Full tank',
    missedPrevious: 'Missed previous',
    economy: 'Economy',
    economyUnit: 'Economy unit',
    note: 'Note',
    photoCount: 'Photos',
    calculatedAmount: 'Calculated',
    ...IDENTITY_HEADERS,
  } satisfies CsvHeaders<
    FuelEntry,
    VehicleField | 'fuelUnit' | 'currencySymbol' | 'economy' | 'economyUnit' | 'photoCount'
  >,
  serviceEntries: {
    ...ENTRY_HEADERS,
    types: 'Types',
    title: 'Title',
    cost: 'Cost',
    currencySymbol: 'Currency',
    shop: 'Shop',
    notes: 'Notes',
    photoCount: 'Photos',
    fuelUnit: 'Fuel unit',
    ...IDENTITY_HEADERS,
  } satisfies CsvHeaders<ServiceEntry, VehicleField | 'fuelUnit' | 'currencySymbol' | 'photoCount'>,
  odometerEntries: {
    ...ENTRY_HEADERS,
    fuelUnit: 'Fuel unit',
    ...IDENTITY_HEADERS,
  } satisfies CsvHeaders<OdometerEntry, VehicleField | 'fuelUnit'>,
  reminders: {
    vehicleName: 'Vehicle',
    title: 'Title',
    type: 'Type',
    intervalDistance: 'Interval distance',
    lastDoneOdometer: 'Last done odometer',
    dueOdometer: 'Due odometer',
    distanceUnit: 'Distance unit',
    intervalMonths: 'Interval months',
    lastDoneDate: 'Last done date',
    dueDate: 'Due date',
    id: 'ID',
    vehicleId: 'Vehicle ID',
    linkedServiceId: 'Linked service ID',
  } satisfies CsvHeaders<Reminder, VehicleField | 'dueOdometer' | 'dueDate'>,
  vehicles: {
    name: 'Vehicle',
    make: 'Make',
    model: 'Model',
    year: 'Year',
    plate: 'Plate',
    vin: 'VIN',
    startOdometer: 'Starting odometer',
    distanceUnit: 'Distance unit',
    fuelUnit: 'Fuel unit',
    archived: 'Archived',
    id: 'Vehicle ID',
    createdAt: 'Created at',
  } satisfies CsvHeaders<Vehicle, never>,
};

export type CsvKind = keyof typeof CSV_HEADERS;

export const CSV_KINDS = Object.keys(CSV_HEADERS) as CsvKind[];

/** The file names, without the extension. */
export const CSV_BASE_NAMES: Record<CsvKind, string> = {
  fuelEntries: 'fill-ups',
  serviceEntries: 'services',
  odometerEntries: 'odometer-readings',
  reminders: 'reminders',
  vehicles: 'vehicles',
};

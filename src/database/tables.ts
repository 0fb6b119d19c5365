import type {
  FuelEntry,
  OdometerEntry,
  Photo,
  Reminder,
  ServiceEntry,
  Vehicle,
} from '@/src/domain/entities';

/**
 * How a field is stored. A column has its field's name, except that a `money` field is stored as an
 * integer in `<field>Hundredths`.
 */
export type ColumnType = 'scalar' | 'boolean' | 'money' | 'json';

export type Table<Entity> = {
  name: string;
  orderBy: string;
  columns: Record<keyof Entity, ColumnType>;
};

export function getColumnName(field: string, type: ColumnType): string {
  return type === 'money' ? `${field}Hundredths` : field;
}

const ENTRY_ORDER = 'date, odometer, createdAt';
const ENTRY_COLUMNS = {
  id: 'scalar',
  vehicleId: 'scalar',
  date: 'scalar',
  odometer: 'scalar',
  createdAt: 'scalar',
} as const;

export const VEHICLES_TABLE: Table<Vehicle> = {
  name: 'vehicles',
  orderBy: 'createdAt, id',
  columns: {
    id: 'scalar',
    name: 'scalar',
    make: 'scalar',
    model: 'scalar',
    year: 'scalar',
    plate: 'scalar',
    vin: 'scalar',
    fuelUnit: 'scalar',
    distanceUnit: 'scalar',
    startOdometer: 'scalar',
    archived: 'boolean',
    createdAt: 'scalar',
  },
};

export const FUEL_ENTRIES_TABLE: Table<FuelEntry> = {
  name: 'fuelEntries',
  orderBy: ENTRY_ORDER,
  columns: {
    ...ENTRY_COLUMNS,
    volume: 'scalar',
    pricePerUnit: 'scalar',
    totalCost: 'money',
    calculatedAmount: 'scalar',
    fullTank: 'boolean',
    missedPrevious: 'boolean',
    note: 'scalar',
  },
};

export const SERVICE_ENTRIES_TABLE: Table<ServiceEntry> = {
  name: 'serviceEntries',
  orderBy: ENTRY_ORDER,
  columns: {
    ...ENTRY_COLUMNS,
    types: 'json',
    title: 'scalar',
    cost: 'money',
    shop: 'scalar',
    notes: 'scalar',
  },
};

export const ODOMETER_ENTRIES_TABLE: Table<OdometerEntry> = {
  name: 'odometerEntries',
  orderBy: ENTRY_ORDER,
  columns: ENTRY_COLUMNS,
};

export const REMINDERS_TABLE: Table<Reminder> = {
  name: 'reminders',
  orderBy: 'title, id',
  columns: {
    id: 'scalar',
    vehicleId: 'scalar',
    title: 'scalar',
    type: 'scalar',
    intervalDistance: 'scalar',
    lastDoneOdometer: 'scalar',
    intervalMonths: 'scalar',
    lastDoneDate: 'scalar',
    linkedServiceId: 'scalar',
  },
};

export const PHOTOS_TABLE: Table<Photo> = {
  name: 'photos',
  orderBy: 'createdAt, id',
  columns: {
    id: 'scalar',
    ownerType: 'scalar',
    ownerId: 'scalar',
    width: 'scalar',
    height: 'scalar',
    createdAt: 'scalar',
  },
};

export const ENTRY_TABLE_NAMES = {
  fuel: FUEL_ENTRIES_TABLE.name,
  service: SERVICE_ENTRIES_TABLE.name,
  odometer: ODOMETER_ENTRIES_TABLE.name,
};

export const TODAY = '2026-10-24';
export const VEHICLE_ID = 'vehicle-1';

export const US_REGION = {
  regionCode: 'US',
  currencySymbol: '$',
  decimalSeparator: '.',
  groupingSeparator: ',',
};

export const GERMAN_REGION = {
  regionCode: 'DE',
  currencySymbol: '€',
  decimalSeparator: ',',
  groupingSeparator: '.',
};

export const DEFAULT_SETTINGS = {
  economyDisplay: 'auto',
  currencySymbol: '$',
  dueSoonDistance: 500,
};

let sequenceNumber = 0;

function createIdentity(prefix) {
  sequenceNumber += 1;
  return {
    id: `${prefix}-${sequenceNumber}`,
    createdAt: new Date(Date.UTC(2026, 0, 1) + sequenceNumber).toISOString(),
  };
}

export function createVehicle(overrides = {}) {
  return {
    ...createIdentity('vehicle'),
    id: VEHICLE_ID,
    name: 'Blue hatch',
    make: null,
    model: null,
    year: null,
    plate: null,
    vin: null,
    fuelUnit: 'gal',
    distanceUnit: 'mi',
    startOdometer: 42000,
    archived: false,
    ...overrides,
  };
}

function createEntry(prefix) {
  return { ...createIdentity(prefix), vehicleId: VEHICLE_ID, date: TODAY, odometer: 42000 };
}

export function createOdometerEntry(overrides = {}) {
  return { ...createEntry('reading'), ...overrides };
}

export function createFuelEntry(overrides = {}) {
  return {
    ...createEntry('fuel'),
    volume: 10,
    pricePerUnit: 3.5,
    totalCost: 35,
    calculatedAmount: null,
    fullTank: true,
    missedPrevious: false,
    note: null,
    ...overrides,
  };
}

export function createServiceEntry(overrides = {}) {
  return {
    ...createEntry('service'),
    types: ['oil'],
    title: 'Oil and filter',
    cost: 80,
    shop: null,
    notes: null,
    ...overrides,
  };
}

export function createReminder(overrides = {}) {
  return {
    id: createIdentity('reminder').id,
    vehicleId: VEHICLE_ID,
    title: 'Oil change',
    type: 'oil',
    intervalDistance: 5000,
    lastDoneOdometer: 38000,
    intervalMonths: null,
    lastDoneDate: null,
    linkedServiceId: null,
    ...overrides,
  };
}

export function createPhoto(overrides = {}) {
  return {
    ...createIdentity('photo'),
    ownerType: 'vehicle',
    ownerId: VEHICLE_ID,
    width: 2048,
    height: 1536,
    ...overrides,
  };
}

/** GarageRecords with one default vehicle and otherwise empty lists. */
export function createGarageRecords(overrides = {}) {
  return {
    vehicles: [createVehicle()],
    fuelEntries: [],
    serviceEntries: [],
    odometerEntries: [],
    reminders: [],
    photos: [],
    ...overrides,
  };
}

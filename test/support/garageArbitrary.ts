import * as fc from 'fast-check';

import { createEmptyGarage, LIMITS } from '@/src/domain/entities';
import { SERVICE_TYPES } from '@/src/domain/serviceTypes';
import { DISTANCE_UNITS, ECONOMY_DISPLAYS, FUEL_UNITS } from '@/src/domain/units';

const character = fc.oneof(
  fc.constantFrom(...'"\',\\\r\n\t=<%é\uFEFF'),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }).filter((text) => text !== '\0'),
);

/** A code point takes up to two UTF-16 code units. */
function createText(maxLength, minLength = 0) {
  return fc.string({ unit: character, minLength, maxLength: Math.floor(maxLength / 2) });
}

function createDecimal(maxValue, scale, minUnits = 0) {
  const maxUnits = Math.round(maxValue * scale);
  return fc.integer({ min: minUnits, max: maxUnits }).map((units) => units / scale);
}

function createList(fields, maxLength) {
  return fc.array(fc.record(fields), { maxLength });
}

const createdAt = fc
  .date({ min: new Date('1950-01-01'), max: new Date('2099-12-31'), noInvalidDate: true })
  .map((instant) => instant.toISOString());
const date = createdAt.map((timestamp) => timestamp.slice(0, 10));
const distance = createDecimal(LIMITS.distance, 100);
const money = createDecimal(LIMITS.money, 100);
const title = createText(LIMITS.titleLength, 1);
const notes = fc.option(createText(LIMITS.notesLength));
const pixelCount = fc.integer({ min: 1, max: 2048 });
const photoFields = { width: pixelCount, height: pixelCount, createdAt };
const entryFields = { date, odometer: distance, createdAt };

/** A vehicle with its records nested inside it, without ids. */
const vehicleTree = fc.record({
  name: createText(LIMITS.nameLength, 1).filter((name) => name.trim() !== ''),
  make: fc.option(createText(LIMITS.nameLength)),
  model: fc.option(createText(LIMITS.nameLength)),
  year: fc.option(fc.integer({ min: 1900, max: 2100 })),
  plate: fc.option(createText(LIMITS.plateLength)),
  vin: fc.option(createText(LIMITS.vinLength)),
  fuelUnit: fc.constantFrom(...FUEL_UNITS),
  distanceUnit: fc.constantFrom(...DISTANCE_UNITS),
  startOdometer: distance,
  archived: fc.boolean(),
  createdAt,
  photos: createList(photoFields, 1),
  odometerEntries: createList(entryFields, 3),
  fuelEntries: createList(
    {
      ...entryFields,
      volume: createDecimal(LIMITS.volume, 1e6, 1),
      pricePerUnit: fc.option(createDecimal(LIMITS.money, 1e6)),
      totalCost: money,
      calculatedAmount: fc.constantFrom(null, 'volume', 'pricePerUnit', 'totalCost'),
      fullTank: fc.boolean(),
      missedPrevious: fc.boolean(),
      note: notes,
      photos: createList(photoFields, 1),
    },
    4,
  ),
  serviceEntries: createList(
    {
      ...entryFields,
      odometer: fc.option(distance),
      types: fc.shuffledSubarray([...SERVICE_TYPES], { minLength: 1 }),
      title,
      cost: money,
      shop: fc.option(createText(LIMITS.shopLength)),
      notes,
      photos: createList(photoFields, 2),
    },
    3,
  ),
  reminders: createList(
    {
      title,
      type: fc.constantFrom(...SERVICE_TYPES),
      intervalDistance: fc.option(createDecimal(LIMITS.distance, 100, 1)),
      lastDoneOdometer: distance,
      intervalMonths: fc.option(fc.integer({ min: 1, max: LIMITS.intervalMonths })),
      lastDoneDate: date,
    },
    3,
  ).map((reminders) => reminders.filter((item) => item.intervalDistance || item.intervalMonths)),
});

function flattenVehicleTrees(trees) {
  const records = createEmptyGarage();

  // Ids repeat across lists, which the format allows.
  function addRecord(listName, { photos = [], ...fields }, ownerType) {
    const id = `id-${records[listName].length}`;
    records[listName].push({ ...fields, id });
    for (const photo of photos) addRecord('photos', { ...photo, ownerType, ownerId: id });
    return id;
  }

  for (const { fuelEntries, serviceEntries, odometerEntries, reminders, ...vehicle } of trees) {
    const vehicleId = addRecord('vehicles', vehicle, 'vehicle');
    for (const entry of fuelEntries) addRecord('fuelEntries', { ...entry, vehicleId }, 'fuel');
    for (const entry of odometerEntries) addRecord('odometerEntries', { ...entry, vehicleId });
    const serviceIds = serviceEntries.map((entry) =>
      addRecord('serviceEntries', { ...entry, vehicleId }, 'service'),
    );
    reminders.forEach((reminder, index) =>
      addRecord('reminders', {
        ...reminder,
        vehicleId,
        linkedServiceId: serviceIds[index] ?? null,
      }),
    );
  }
  return records;
}

export const garageArbitrary = fc.record({
  records: fc.array(vehicleTree, { maxLength: 3 }).map(flattenVehicleTrees),
  settings: fc.record({
    economyDisplay: fc.constantFrom(...ECONOMY_DISPLAYS),
    currencySymbol: createText(LIMITS.currencySymbolLength),
    dueSoonDistance: distance,
  }),
});

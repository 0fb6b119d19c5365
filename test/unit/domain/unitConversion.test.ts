import {
  convertFuelEntry,
  convertOdometerEntry,
  convertReminder,
  convertServiceEntry,
  convertVehicle,
} from '@/src/domain/unitConversion';

import {
  createFuelEntry,
  createOdometerEntry,
  createReminder,
  createServiceEntry,
  createVehicle,
} from '../../support/factories';

const US_UNITS = { distanceUnit: 'mi', fuelUnit: 'gal' };
const METRIC_UNITS = { distanceUnit: 'km', fuelUnit: 'L' };

test('converts a fill-up and keeps its total', () => {
  const entry = createFuelEntry({ odometer: 1000, volume: 10, pricePerUnit: 3.5, totalCost: 35 });
  expect(convertFuelEntry(entry, US_UNITS, METRIC_UNITS)).toMatchObject({
    odometer: 1609.34,
    volume: 37.854118,
    pricePerUnit: 0.924602,
    totalCost: 35,
  });
});

test('changes nothing between equal units', () => {
  const entry = createFuelEntry({ odometer: 1000.25, volume: 10.123456, pricePerUnit: 3.459 });
  expect(convertFuelEntry(entry, US_UNITS, US_UNITS)).toEqual(entry);
});

test('refuses to convert kWh to litres', () => {
  const electricUnits = { distanceUnit: 'km', fuelUnit: 'kWh' };
  expect(() => convertFuelEntry(createFuelEntry(), electricUnits, METRIC_UNITS)).toThrow('kWh');
});

test('keeps a null service odometer', () => {
  const entry = createServiceEntry({ odometer: null });
  expect(convertServiceEntry(entry, US_UNITS, METRIC_UNITS).odometer).toBeNull();
});

test('converts an odometer reading', () => {
  const entry = createOdometerEntry({ odometer: 1609.34 });
  expect(convertOdometerEntry(entry, METRIC_UNITS, US_UNITS).odometer).toBe(1000);
});

test('converts both distances of a reminder', () => {
  const reminder = createReminder({ intervalDistance: 5000, lastDoneOdometer: 1000 });
  expect(convertReminder(reminder, US_UNITS, METRIC_UNITS)).toMatchObject({
    intervalDistance: 8046.72,
    lastDoneOdometer: 1609.34,
  });
});

test('converts the units and starting odometer of a vehicle', () => {
  expect(convertVehicle(createVehicle({ startOdometer: 1000 }), METRIC_UNITS)).toMatchObject({
    ...METRIC_UNITS,
    startOdometer: 1609.34,
  });
});

import { previewImport, US_UNITS } from './previewImport';
import { createFuelEntry, createVehicle, VEHICLE_ID } from '../../support/factories';

const HEADER = 'Date,Odometer,Gallons,Cost';
const STORED_ROW = '2024-03-05,42000,10,35';
const STORED_RECORDS = { fuelEntries: [createFuelEntry({ date: '2024-03-05' })] };

describe('duplicates', () => {
  test('matches each stored record once', async () => {
    const preview = await previewImport([HEADER, STORED_ROW, STORED_ROW], US_UNITS, STORED_RECORDS);
    expect(preview).toMatchObject({
      recordCount: 1,
      skippedRows: [[2, 'This record is already in Brimlog.']],
    });
  });

  test('keeps equal rows of one file', async () => {
    expect((await previewImport([HEADER, STORED_ROW, STORED_ROW], US_UNITS)).recordCount).toBe(2);
  });
});

describe('the target vehicle', () => {
  test('is the one that already holds the history', async () => {
    const { vehicle } = await previewImport([HEADER, STORED_ROW], US_UNITS, STORED_RECORDS);
    expect(vehicle.id).toBe(VEHICLE_ID);
  });

  test('is new for an unrelated history', async () => {
    const { vehicles } = await previewImport(
      [HEADER, '2020-01-15,900,8,20'],
      US_UNITS,
      STORED_RECORDS,
    );
    expect(vehicles).toMatchObject([{ isNewVehicle: true }]);
  });

  const METRIC_TEXT =
    'Vehicle,Date,Odometer (km),Litres,Cost\nBLUE HATCH,2024-04-05,16093.44,37.854118,35';

  test('is the one with the same name, and gets converted records', async () => {
    const preview = await previewImport(METRIC_TEXT, {}, STORED_RECORDS);
    expect(preview).toMatchObject({
      vehicle: { id: VEHICLE_ID },
      fuelEntries: [{ odometer: 10000, volume: 10, totalCost: 35 }],
    });
  });

  test('is never an electric vehicle for liquid fuel', async () => {
    const { vehicles } = await previewImport(
      METRIC_TEXT,
      {},
      { vehicles: [createVehicle({ fuelUnit: 'kWh' })] },
    );
    expect(vehicles).toMatchObject([{ isNewVehicle: true, compatibleVehicles: [] }]);
  });
});

test('calculates economy from the stored fill-up before the new one', async () => {
  const lines = [HEADER, STORED_ROW, '2024-03-15,42300,10,36'];
  const { vehicles } = await previewImport(lines, US_UNITS, STORED_RECORDS);
  expect(vehicles[0].averageEconomy).toBe(30);
});

test('orders fill-ups with one date and odometer from the older end of the file', async () => {
  const lines = [HEADER, '2024-03-15,42300,1,3', '2024-03-15,42300,9,30', STORED_ROW];
  const { fuelEntries } = await previewImport(lines, US_UNITS);
  expect(fuelEntries.map((entry) => entry.volume)).toEqual([10, 9, 1]);
});

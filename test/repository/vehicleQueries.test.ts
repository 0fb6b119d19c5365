import { Repository } from '@/src/database/Repository';

import {
  createFuelEntry,
  createGarageRecords,
  createOdometerEntry,
  createPhoto,
  createReminder,
  createServiceEntry,
  createVehicle,
  GERMAN_REGION,
  TODAY,
  VEHICLE_ID,
} from '../support/factories';
import { openTestRepository } from '../support/openTestRepository';

describe('the current odometer', () => {
  test.each([
    ['the starting odometer', { fuelEntries: [createFuelEntry({ odometer: 100 })] }, 42000],
    ['a fill-up', { fuelEntries: [createFuelEntry({ odometer: 43000 })] }, 43000],
    ['a service', { serviceEntries: [createServiceEntry({ odometer: 44000 })] }, 44000],
    ['a reading', { odometerEntries: [createOdometerEntry({ odometer: 45000 })] }, 45000],
  ])('comes from %s when that is the maximum', async (_description, records, expectedOdometer) => {
    const { repository } = await openTestRepository(records);
    const [summary] = await repository.getVehicleSummaries(TODAY);
    expect(summary.currentOdometer).toBe(expectedOdometer);
  });
});

test('the month-to-date cost excludes an imported entry with a future date', async () => {
  const { repository } = await openTestRepository({
    fuelEntries: [createFuelEntry({ totalCost: 35 }), createFuelEntry({ date: '2026-10-25' })],
  });
  const [summary] = await repository.getVehicleSummaries(TODAY);
  expect(summary.monthToDateCost).toBe(35);
});

describe('saveVehicle', () => {
  test('keeps the entries of an edited vehicle', async () => {
    const records = { fuelEntries: [createFuelEntry()] };
    const { repository } = await openTestRepository(records);
    await repository.saveVehicle(createVehicle({ name: 'Renamed' }));
    expect(await repository.getGarageRecords()).toMatchObject(records);
  });

  test.each([
    ['fuelEntries', createFuelEntry()],
    ['serviceEntries', createServiceEntry()],
    ['odometerEntries', createOdometerEntry()],
  ])('rejects a change of units once the vehicle has %s', async (listName, entry) => {
    const { repository } = await openTestRepository({ [listName]: [entry] });
    await expect(repository.saveVehicle(createVehicle({ fuelUnit: 'L' }))).rejects.toThrow(
      /Cannot change the units/,
    );
  });
});

test('deletes a vehicle with all that belongs to it, and nothing else', async () => {
  const otherVehicle = createVehicle({ id: 'other' });
  const otherEntry = createFuelEntry({ vehicleId: 'other' });
  const service = createServiceEntry();
  const { repository } = await openTestRepository({
    vehicles: [createVehicle(), otherVehicle],
    fuelEntries: [createFuelEntry(), otherEntry],
    serviceEntries: [service],
    odometerEntries: [createOdometerEntry()],
    reminders: [createReminder()],
    photos: [createPhoto(), createPhoto({ ownerType: 'service', ownerId: service.id })],
  });
  await repository.deleteVehicle(VEHICLE_ID);
  expect(await repository.getGarageRecords()).toEqual(
    createGarageRecords({ vehicles: [otherVehicle], fuelEntries: [otherEntry] }),
  );
});

test('keeps the currency symbol when the region changes later', async () => {
  const { adapters } = await openTestRepository({});
  const repository = await Repository.open({ ...adapters, region: GERMAN_REGION });
  expect((await repository.getSettings()).currencySymbol).toBe('$');
});

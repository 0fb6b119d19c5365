import { Repository } from '@/src/database/Repository';

import {
  createFuelEntry,
  createOdometerEntry,
  createPhoto,
  createServiceEntry,
  VEHICLE_ID,
} from '../support/factories';
import { openTestRepository } from '../support/openTestRepository';

describe('saveRecord', () => {
  test.each([
    ['fuel', 'fuelEntries', createFuelEntry({ volume: 9.343, totalCost: 27.65, fullTank: false })],
    ['service', 'serviceEntries', createServiceEntry({ types: ['oil', 'tires'], odometer: null })],
    ['odometer', 'odometerEntries', createOdometerEntry({ odometer: 42000.5 })],
  ])('reads a %s entry back unchanged', async (kind, listName, entry) => {
    const { repository } = await openTestRepository({});
    await repository.saveRecord({ kind, entry });
    expect((await repository.getVehicleHistory(VEHICLE_ID))[listName]).toEqual([entry]);
  });

  test('stores a total as integer hundredths', async () => {
    const { repository, adapters } = await openTestRepository({});
    await repository.saveRecord({ kind: 'fuel', entry: createFuelEntry({ totalCost: 19.99 }) });
    const rows = await adapters.sqlConnection.selectRows('SELECT * FROM fuelEntries', []);
    expect(rows[0].totalCostHundredths).toBe(1999);
  });

  test('keeps text with SQL and JSON syntax as text', async () => {
    const { repository } = await openTestRepository({});
    const note = `'); DROP TABLE vehicles; -- {"é": "\\n"}\n⛽`;
    await repository.saveRecord({ kind: 'fuel', entry: createFuelEntry({ note }) });
    expect((await repository.getGarageRecords()).fuelEntries[0].note).toBe(note);
  });

  test('rejects an entry of an unknown vehicle', async () => {
    const { repository } = await openTestRepository({});
    const entry = createFuelEntry({ vehicleId: 'unknown' });
    await expect(repository.saveRecord({ kind: 'fuel', entry })).rejects.toThrow(/FOREIGN KEY/);
  });

  test('rolls the entry back when writing its photos fails', async () => {
    const { repository, adapters } = await openTestRepository({});
    adapters.sqlConnection.failNextWrite(1);
    const record = { kind: 'fuel', entry: createFuelEntry() };
    await expect(repository.saveRecord(record, { photos: [createPhoto()] })).rejects.toThrow();
    expect((await repository.getGarageRecords()).fuelEntries).toEqual([]);
  });

  test('commits a save that overlaps a failing one', async () => {
    const { repository, adapters } = await openTestRepository({});
    const entries = [createFuelEntry(), createFuelEntry()];
    adapters.sqlConnection.failNextWrite();
    await Promise.allSettled(
      entries.map((entry) => repository.saveRecord({ kind: 'fuel', entry })),
    );
    expect((await repository.getGarageRecords()).fuelEntries).toEqual([entries[1]]);
  });

  test('returns the ids of the photos that an edit removed', async () => {
    const entry = createFuelEntry();
    const photo = createPhoto({ ownerType: 'fuel', ownerId: entry.id });
    const { repository } = await openTestRepository({ fuelEntries: [entry], photos: [photo] });
    const result = await repository.saveRecord({ kind: 'fuel', entry }, { photos: [] });
    expect(result.removedPhotoIds).toEqual([photo.id]);
  });

  test('does not notify subscribers of a failed write', async () => {
    const { repository, adapters } = await openTestRepository({});
    const listener = jest.fn();
    repository.subscribe(listener);
    adapters.sqlConnection.failNextWrite();
    await Promise.allSettled([repository.saveRecord({ kind: 'fuel', entry: createFuelEntry() })]);
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('deleteRecord', () => {
  const entry = createServiceEntry();
  const photo = createPhoto({ ownerType: 'service', ownerId: entry.id });

  test('deletes the photo rows of the entry', async () => {
    const { repository } = await openTestRepository({ serviceEntries: [entry], photos: [photo] });
    await repository.deleteRecord({ kind: 'service', entry });
    expect(await repository.getPhotoIds()).toEqual([]);
  });

  test('is undone by restoreRecord', async () => {
    const { repository } = await openTestRepository({ serviceEntries: [entry], photos: [photo] });
    const expectedRecords = await repository.getGarageRecords();
    await repository.restoreRecord(await repository.deleteRecord({ kind: 'service', entry }));
    expect(await repository.getGarageRecords()).toEqual(expectedRecords);
  });
});

describe('entry order', () => {
  test('is date, then odometer, then createdAt', async () => {
    const entries = [
      createFuelEntry({ date: '2026-01-01', odometer: 900 }),
      createFuelEntry({ date: '2026-01-02', odometer: 100 }),
      createFuelEntry({ date: '2026-01-02', odometer: 200 }),
      createFuelEntry({ date: '2026-01-02', odometer: 200 }),
    ];
    const { repository } = await openTestRepository({ fuelEntries: entries.toReversed() });
    expect((await repository.getVehicleHistory(VEHICLE_ID)).fuelEntries).toEqual(entries);
  });
});

describe('createIdentity', () => {
  test('increases createdAt within one millisecond', async () => {
    const { repository } = await openTestRepository();
    const [first, second] = [repository.createIdentity(), repository.createIdentity()];
    expect(Date.parse(second.createdAt)).toBeGreaterThan(Date.parse(first.createdAt));
  });

  test('increases createdAt after a relaunch with the clock set back', async () => {
    const entry = createFuelEntry({ createdAt: '2030-01-01T00:00:00.000Z' });
    const { adapters } = await openTestRepository({ fuelEntries: [entry] });
    const repository = await Repository.open(adapters);
    expect(repository.createIdentity().createdAt).toBe('2030-01-01T00:00:00.001Z');
  });
});

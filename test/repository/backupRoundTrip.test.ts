import { assert, asyncProperty } from 'fast-check';

import {
  createInstallation,
  exportArchive,
  exportJson,
  importBytes,
  readStoredData,
} from '../support/backupFiles';
import {
  createFuelEntry,
  createPhoto,
  createReminder,
  DEFAULT_SETTINGS,
} from '../support/factories';
import { garageArbitrary } from '../support/garageArbitrary';
import { extractZipArchive } from '../support/zipArchives';

/** Calls `verify` with an installation that holds an arbitrary garage, and with an empty one. */
function assertForAnyGarage(verify) {
  return assert(
    asyncProperty(garageArbitrary, async ({ records, settings }) => {
      const source = await createInstallation(records);
      await source.repository.updateSettings(settings);
      await verify(source, await createInstallation());
    }),
  );
}

test('an archive restores any garage with its photo files', () =>
  assertForAnyGarage(async (source, target) => {
    await importBytes(target, await exportArchive(source));
    expect(await readStoredData(target)).toEqual(await readStoredData(source));
  }));

test('JSON restores any garage except its photo files', () =>
  assertForAnyGarage(async (source, target) => {
    await importBytes(target, await exportJson(source));
    const expectedData = { ...(await readStoredData(source)), photoFiles: {} };
    expect(await readStoredData(target)).toEqual(expectedData);
  }));

test('the one-vehicle exports of any garage restore its records and leave the settings', () =>
  assertForAnyGarage(async (source, target) => {
    const records = await source.repository.getGarageRecords();
    for (const { id } of records.vehicles) await importBytes(target, await exportJson(source, id));
    const expectedData = { ...records, settings: DEFAULT_SETTINGS, photoFiles: {} };
    expect(await readStoredData(target)).toEqual(expectedData);
  }));

test('importing a garage into itself has nothing to change', () =>
  assertForAnyGarage(async (source) => {
    expect(await importBytes(source, await exportJson(source))).toBeNull();
  }));

test('a backup with 50,000 fill-ups restores whole', async () => {
  const fuelEntries = Array.from({ length: 50_000 }, (_, odometer) =>
    createFuelEntry({ odometer }),
  );
  const source = await createInstallation({ fuelEntries });
  const target = await createInstallation();
  const sourceJson = await exportJson(source);

  await importBytes(target, sourceJson);

  expect(Buffer.compare(await exportJson(target), sourceJson)).toBe(0);
});

test('the JSON has the derived fields', async () => {
  const source = await createInstallation({
    fuelEntries: [createFuelEntry({ id: 'fuel' })],
    reminders: [createReminder()],
    photos: [
      createPhoto({ id: 'car' }),
      createPhoto({ id: 'receipt', ownerType: 'fuel', ownerId: 'fuel' }),
    ],
  });

  expect(JSON.parse(Buffer.from(await exportJson(source)))).toMatchObject({
    schemaVersion: 1,
    vehicles: [{ photoUri: 'photos/car.jpg' }],
    fuelEntries: [{ photoIds: ['receipt'] }],
    reminders: [{ dueOdometer: 43000 }],
    photos: [{ fileUri: 'photos/car.jpg' }, { fileUri: 'photos/receipt.jpg' }],
  });
});

test('a missing photo file does not block a backup', async () => {
  const source = await createInstallation({ photos: [createPhoto()] });
  source.adapters.fileStore.files.clear();

  expect(await extractZipArchive(await exportArchive(source))).toEqual({
    'backup.json': Buffer.from(await exportJson(source)),
  });
});

import {
  createBackupArchive,
  createBackupDocument,
  createInstallation,
  createPhotoBytes,
  encodeJson,
  importBytes,
  readStoredData,
} from '../support/backupFiles';
import {
  createFuelEntry,
  createPhoto,
  createReminder,
  createServiceEntry,
  createVehicle,
} from '../support/factories';

const VEHICLE = createVehicle();
const METRIC_VEHICLE = { ...VEHICLE, distanceUnit: 'km', fuelUnit: 'L' };

/** Imports an archive of `backupRecords` into `localRecords`. Both default to the same vehicle. */
async function mergeRecords(localRecords, backupRecords, additionalFiles) {
  const installation = await createInstallation({ vehicles: [VEHICLE], ...localRecords });
  const document = createBackupDocument({ vehicles: [VEHICLE], ...backupRecords });
  const archive = await createBackupArchive(document, additionalFiles);
  const plan = await importBytes(installation, archive);
  return { plan, installation, archive, ...(await readStoredData(installation)) };
}

describe('records', () => {
  const [localOnly, shared, conflicting, backupOnly] = [1, 2, 3, 4].map((odometer) =>
    createFuelEntry({ odometer }),
  );
  const local = { fuelEntries: [localOnly, shared, { ...conflicting, note: 'Edited' }] };
  const backup = { fuelEntries: [shared, conflicting, backupOnly] };

  test('merge by id, and the backup wins a conflict', async () => {
    const { fuelEntries } = await mergeRecords(local, backup);
    expect(fuelEntries).toEqual([localOnly, shared, conflicting, backupOnly]);
  });

  test('count as replaced only when their content differs', async () => {
    const { plan } = await mergeRecords(local, backup);
    expect(plan).toMatchObject({ addedCount: 1, replacedCount: 1 });
  });

  test('of a replaced vehicle stay', async () => {
    const result = await mergeRecords(local, { vehicles: [{ ...VEHICLE, name: 'Renamed' }] });
    expect(result).toMatchObject({ vehicles: [{ name: 'Renamed' }], ...local });
  });

  test('are unchanged by a second import', async () => {
    const { installation, archive } = await mergeRecords(local, backup);
    expect(await importBytes(installation, archive)).toBeNull();
  });
});

test('a reminder is unlinked from a service that the backup moves to another vehicle', async () => {
  const service = createServiceEntry();
  const { reminders } = await mergeRecords(
    { serviceEntries: [service], reminders: [createReminder({ linkedServiceId: service.id })] },
    {
      vehicles: [createVehicle({ id: 'other' })],
      serviceEntries: [{ ...service, vehicleId: 'other' }],
    },
  );
  expect(reminders).toMatchObject([{ linkedServiceId: null }]);
});

describe('with different units', () => {
  const local = { fuelEntries: [createFuelEntry({ odometer: 500 })] };
  const backup = {
    vehicles: [{ ...METRIC_VEHICLE, startOdometer: 160.93 }],
    fuelEntries: [createFuelEntry({ odometer: 1609.34, volume: 37.854118 })],
    reminders: [createReminder({ intervalDistance: 8046.72, lastDoneOdometer: 0 })],
  };

  test('a local vehicle with entries keeps its units and the backup is converted', async () => {
    expect(await mergeRecords(local, backup)).toMatchObject({
      vehicles: [{ distanceUnit: 'mi', fuelUnit: 'gal', startOdometer: 100 }],
      fuelEntries: [{ odometer: 500 }, { odometer: 1000, volume: 10, totalCost: 35 }],
      reminders: [{ intervalDistance: 5000 }],
    });
  });

  test('a second import of a converted backup changes nothing', async () => {
    const { installation, archive } = await mergeRecords(local, backup);
    expect(await importBytes(installation, archive)).toBeNull();
  });

  test('a local vehicle without entries takes the units, and its reminders follow', async () => {
    const reminders = [createReminder({ intervalDistance: 5000 })];
    expect(await mergeRecords({ reminders }, { vehicles: [METRIC_VEHICLE] })).toMatchObject({
      vehicles: [METRIC_VEHICLE],
      reminders: [{ intervalDistance: 8046.72 }],
    });
  });

  test('charges are not converted to gallons', async () => {
    const electricBackup = { ...backup, vehicles: [{ ...VEHICLE, fuelUnit: 'kWh' }] };
    await expect(mergeRecords(local, electricBackup)).rejects.toThrow(
      'Blue hatch uses kWh in the file but gal on this phone.',
    );
  });

  test('a value that exceeds its limit after conversion is refused', async () => {
    const fuelEntries = [createFuelEntry({ odometer: 9_000_000 })];
    await expect(
      mergeRecords({ ...local, vehicles: [METRIC_VEHICLE] }, { fuelEntries }),
    ).rejects.toThrow('“odometer”');
  });
});

describe('photos', () => {
  const serviceEntries = [createServiceEntry({ id: 'service' })];

  function createReceipts(length) {
    return Array.from({ length }, () => createPhoto({ ownerType: 'service', ownerId: 'service' }));
  }

  test('on this phone stay, and the backup fills the record up to ten', async () => {
    const [localPhotos, backupPhotos] = [createReceipts(9), createReceipts(3)];
    const { photos } = await mergeRecords(
      { serviceEntries, photos: localPhotos },
      { serviceEntries, photos: backupPhotos },
    );
    expect(photos).toEqual([...localPhotos, backupPhotos[0]]);
  });

  test('of a vehicle are not replaced', async () => {
    const localPhoto = createPhoto({ id: 'local' });
    const result = await mergeRecords({ photos: [localPhoto] }, { photos: [createPhoto()] });

    expect(result.photos).toEqual([localPhoto]);
    expect(Object.keys(result.photoFiles)).toEqual(['local.jpg']);
  });

  test('keep their local file', async () => {
    const photos = [createPhoto({ id: 'car' })];
    const { photoFiles } = await mergeRecords(
      { photos },
      { photos, serviceEntries },
      { 'photos/car.jpg': 'other content' },
    );
    expect(photoFiles).toEqual({ 'car.jpg': createPhotoBytes(photos[0]) });
  });

  test('that a JSON import left missing are restored by the archive', async () => {
    const installation = await createInstallation();
    const document = createBackupDocument({ photos: [createPhoto({ id: 'car' })] });
    await importBytes(installation, encodeJson(document));

    await importBytes(installation, await createBackupArchive(document));

    expect(await installation.adapters.fileStore.listFileNames('photos')).toEqual(['car.jpg']);
  });

  test('are the only archive entries that are written', async () => {
    const { installation } = await mergeRecords(
      {},
      { photos: [createPhoto({ id: 'car' })] },
      {
        '../brimlog.db': 'a',
        'photos/../../b.jpg': 'b',
        '/c.jpg': 'c',
        'photos/unlisted.jpg': 'd',
      },
    );
    const { fileStore } = installation.adapters;
    expect([...fileStore.files.keys()]).toEqual([fileStore.getUri('photos', 'car.jpg')]);
  });
});

import { screen } from '@testing-library/react-native';

import { getPhotoUri } from '@/src/features/photos/photoFiles';
import { UNDO_DURATION_MS } from '@/src/lib/toasts';

import { createFakeAdapters } from '../fakes/fakeAdapters';
import { openSettingsRow } from '../support/appFlows';
import { chooseBackupFile } from '../support/backupActions';
import {
  createBackupArchive,
  createBackupDocument,
  encodeJson,
  readStoredData,
  writePhotoFiles,
} from '../support/backupFiles';
import {
  createFuelEntry,
  createOdometerEntry,
  createPhoto,
  createReminder,
  createServiceEntry,
  createVehicle,
  DEFAULT_SETTINGS,
} from '../support/factories';
import { addPhotos } from '../support/photoFlows';
import { renderApp } from '../support/renderApp';
import { advanceTime, fillFields, pressButton } from '../support/userActions';

function createRecords(serviceId, vehicleName) {
  const photoOwner = { ownerType: 'service', ownerId: serviceId };
  return {
    vehicles: [createVehicle({ name: vehicleName })],
    fuelEntries: [createFuelEntry()],
    serviceEntries: [createServiceEntry({ id: serviceId })],
    odometerEntries: [createOdometerEntry()],
    reminders: [createReminder({ linkedServiceId: serviceId, lastDoneOdometer: 42000 })],
    photos: [createPhoto(photoOwner), createPhoto(photoOwner)],
  };
}

const LOCAL_RECORDS = createRecords('local-service', 'Blue hatch');
const BACKUP_DOCUMENT = createBackupDocument({
  ...createRecords('backup-service', 'Renamed'),
  settings: { ...DEFAULT_SETTINGS, currencySymbol: '£' },
});

async function openServiceDetail() {
  await pressButton(/^Open Blue hatch/);
  await pressButton(/^Oil and filter/);
}

async function importFile(adapters, bytes) {
  await chooseBackupFile(adapters, bytes);
  // A failure before the confirmation ends the import there.
  if (screen.queryByText('Replace')) await pressButton('Replace');
}

/** Failures are injected into the writes of `runOperation`. */
const SCENARIOS = {
  'saving a service with a new and a removed photo': {
    async openScreen(adapters) {
      await openServiceDetail();
      await pressButton('Edit');
      await fillFields({ Odometer: '42100' });
      await pressButton('Remove photo 1');
      await addPhotos(adapters);
    },
    runOperation: () => pressButton('Save'),
  },
  'deleting a service': {
    async openScreen() {
      await openServiceDetail();
      await pressButton('Delete service');
    },
    async runOperation() {
      await pressButton('Delete');
      if (screen.queryByText('Undo')) await advanceTime(UNDO_DURATION_MS);
    },
  },
  'deleting a vehicle': {
    async openScreen() {
      await pressButton(/^Open Blue hatch/);
      await pressButton('Edit vehicle');
      await pressButton('Delete vehicle');
      await fillFields({ 'Type “Blue hatch” to confirm': 'Blue hatch' });
    },
    runOperation: () => pressButton('Delete'),
  },
  'deleting all data': {
    async openScreen() {
      await openSettingsRow('Delete all data');
      await fillFields({ 'Type “delete” to confirm': 'delete' });
    },
    runOperation: () => pressButton('Delete all'),
    // A file that could not be deleted is reported, although the rows are already gone.
    adapterReportedAfterCommit: 'fileStore',
  },
  'importing JSON': {
    openScreen: () => openSettingsRow('Import a backup'),
    runOperation: (adapters) => importFile(adapters, encodeJson(BACKUP_DOCUMENT)),
  },
  'restoring an archive': {
    openScreen: () => openSettingsRow('Import a backup'),
    runOperation: async (adapters) =>
      importFile(adapters, await createBackupArchive(BACKUP_DOCUMENT)),
  },
};

/** Runs `scenario`, failing the write of `adapterName` at `writeIndex`, and relaunches the app. */
async function runScenario(scenario, adapterName, writeIndex) {
  let idCount = 0;
  const adapters = createFakeAdapters({ generateId: () => `generated-${(idCount += 1)}` });
  const app = await renderApp(LOCAL_RECORDS, adapters);
  await writePhotoFiles(app, LOCAL_RECORDS.photos);
  const dataBefore = await readStoredData(app);
  await scenario.openScreen(adapters);

  console.warn.mockClear();
  adapters[adapterName].failNextWrite(writeIndex);
  await scenario.runOperation(adapters);
  adapters[adapterName].failNextWrite(Infinity);
  const isFailureLogged = console.warn.mock.calls.length > 0;
  const isFailureShown = screen.queryByText(/try again$/) !== null;

  const dataAfter = await readStoredData(await app.relaunchApp());
  screen.unmount();
  const photoUris = dataAfter.photos.map((photo) => getPhotoUri(adapters.fileStore, photo.id));
  const orphanedUris = [...adapters.fileStore.files.keys()].filter(
    (uri) => !photoUris.includes(uri),
  );
  return { isFailureLogged, isFailureShown, dataBefore, dataAfter, orphanedUris };
}

/** Fails the first write, then the second, and so on, until a run has no write left to fail. */
async function failEachWrite(scenario, adapterName) {
  const failedRuns = [];
  let run = await runScenario(scenario, adapterName, 0);
  while (run.isFailureLogged) {
    failedRuns.push(run);
    run = await runScenario(scenario, adapterName, failedRuns.length);
  }
  return { failedRuns, completeRun: run };
}

describe.each(Object.entries(SCENARIOS))('%s', (_, scenario) => {
  test.each(['sqlConnection', 'fileStore'])(
    'is atomic and leaves no orphaned file when any write of %s fails',
    async (adapterName) => {
      const { failedRuns, completeRun } = await failEachWrite(scenario, adapterName);
      const { dataBefore, dataAfter } = completeRun;

      expect(failedRuns).not.toHaveLength(0);
      expect(dataAfter).not.toEqual(dataBefore);
      for (const run of failedRuns) {
        const isCommitted =
          !run.isFailureShown || adapterName === scenario.adapterReportedAfterCommit;
        expect(run.dataAfter).toEqual(isCommitted ? dataAfter : dataBefore);
        expect(run.orphanedUris).toEqual([]);
      }
    },
  );
});

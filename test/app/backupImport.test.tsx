import { screen } from '@testing-library/react-native';

import { openSettingsRow } from '../support/appFlows';
import { chooseBackupFile, suspendCalls } from '../support/backupActions';
import {
  createBackupArchive,
  createBackupDocument,
  createInstallation,
  encodeJson,
  exportArchive,
  readStoredData,
} from '../support/backupFiles';
import {
  createFuelEntry,
  createPhoto,
  createVehicle,
  DEFAULT_SETTINGS,
} from '../support/factories';
import { renderApp } from '../support/renderApp';
import { advanceTime, pressButton } from '../support/userActions';

const RECORDS = {
  vehicles: [createVehicle()],
  fuelEntries: Array.from({ length: 30 }, (_, index) => createFuelEntry({ id: `fuel-${index}` })),
  photos: [
    createPhoto({ id: 'car' }),
    createPhoto({ id: 'receipt', ownerType: 'fuel', ownerId: 'fuel-0' }),
  ],
};
const DOCUMENT = createBackupDocument(RECORDS);
const EDITED_RECORDS = { vehicles: [{ ...RECORDS.vehicles[0], name: 'Renamed' }] };

async function openImportScreen(records) {
  const app = await renderApp(records);
  await openSettingsRow('Import a backup');
  return { ...app, dataBefore: await readStoredData(app) };
}

describe('on a new phone', () => {
  async function restoreFromEmptyGarage(bytes) {
    const { adapters } = await renderApp();
    await pressButton('Import or restore records');
    await pressButton('Import a backup');
    await chooseBackupFile(adapters, bytes);
    await pressButton('Import');
  }

  test('the Garage shows the records with the settings of the backup', async () => {
    const settings = { ...DEFAULT_SETTINGS, currencySymbol: '£' };
    await restoreFromEmptyGarage(encodeJson({ ...DOCUMENT, settings }));
    expect(screen.getByText('£1,050.00')).toBeOnTheScreen();
  });

  test('restored records do not trigger the backup prompt', async () => {
    await restoreFromEmptyGarage(encodeJson(DOCUMENT));
    expect(screen.queryByText(/not backed up yet/)).toBeNull();
  });

  test('the restored archive is the last backup', async () => {
    await restoreFromEmptyGarage(await createBackupArchive(DOCUMENT));
    await pressButton('Settings');
    expect(screen.getByText('Last made Oct 2')).toBeOnTheScreen();
  });
});

test('the backup wins a conflict after a confirmation with the counts', async () => {
  const { adapters } = await openImportScreen(EDITED_RECORDS);

  await chooseBackupFile(adapters, encodeJson(DOCUMENT));
  expect(screen.getByLabelText('Import this backup?')).toHaveTextContent(/Added30Replaced1/);
  await pressButton('Replace');

  expect(screen.getByText('Blue hatch')).toBeOnTheScreen();
});

test('declining the confirmation changes nothing and leaves no file', async () => {
  const app = await openImportScreen(EDITED_RECORDS);

  await chooseBackupFile(app.adapters, encodeJson(DOCUMENT));
  await pressButton('Cancel');

  expect(await readStoredData(app)).toEqual(app.dataBefore);
  expect(app.adapters.fileStore.files.size).toBe(0);
});

test('a backup that is already stored needs no confirmation', async () => {
  const { adapters } = await openImportScreen(RECORDS);
  await chooseBackupFile(adapters, encodeJson(DOCUMENT));
  expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
});

test('canceling the file picker shows no error', async () => {
  await openImportScreen();
  await pressButton('Choose a file');
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
});

test.each([
  ['photo', 'fileStore', 'writeBytes', /receipt/],
  ['row', 'sqlConnection', 'runStatement', /INSERT INTO fuelEntries/],
])('canceling while a %s is written changes nothing', async (_, adapter, methodName, pattern) => {
  const app = await openImportScreen(EDITED_RECORDS);
  const resumeWrite = suspendCalls(app.adapters[adapter], methodName, (text) => pattern.test(text));

  await chooseBackupFile(app.adapters, await createBackupArchive(DOCUMENT));
  await pressButton('Replace');
  await pressButton('Cancel');
  resumeWrite();
  await advanceTime();

  expect(await readStoredData(app)).toEqual(app.dataBefore);
});

test('one corrupt photo rejects the whole archive', async () => {
  jest.useRealTimers();
  const archive = Buffer.from(await exportArchive(await createInstallation(RECORDS)));
  archive[archive.indexOf('content of receipt')] ^= 1;
  const app = await openImportScreen();

  await chooseBackupFile(app.adapters, archive);
  await pressButton('Import');

  expect(screen.getByText('The ZIP file is damaged or incomplete.')).toBeOnTheScreen();
  expect(await readStoredData(app)).toEqual(app.dataBefore);
});

test('a failed write is not reported as an invalid file', async () => {
  const { adapters } = await openImportScreen();

  await chooseBackupFile(adapters, encodeJson(DOCUMENT));
  adapters.sqlConnection.failNextWrite();
  await pressButton('Import');

  expect(screen.getByText('Could not import, try again')).toBeOnTheScreen();
  expect(screen.queryByText('File is not a valid backup')).toBeNull();
});

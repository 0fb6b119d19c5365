import { screen } from '@testing-library/react-native';

import { chooseBackupFile, getSharedFile, openSettingsRow } from '../support/backupActions';
import { readStoredData } from '../support/backupFiles';
import { createFuelEntry, createServiceEntry } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';
import { extractZipArchive } from '../support/zipArchives';

const RECORDS = { fuelEntries: [createFuelEntry()], serviceEntries: [createServiceEntry()] };

test('10. exporting CSV offline opens the share sheet with files that have a header row', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));
  const { adapters } = await renderApp(RECORDS);

  await openSettingsRow('Export CSV or JSON');
  await pressButton('Export CSV');

  const files = await extractZipArchive(getSharedFile(adapters).bytes);
  const linesByFileName = Object.fromEntries(
    Object.entries(files).map(([name, bytes]) => [name, String(bytes).trim().split('\r\n')]),
  );
  const entryHeader = expect.stringMatching(/^Vehicle,Date,Odometer,/);
  const entryRow = expect.stringMatching(/^Blue hatch,2026-10-24,42000,/);
  expect(linesByFileName).toEqual({
    'fill-ups.csv': [entryHeader, entryRow],
    'services.csv': [entryHeader, entryRow],
    'odometer-readings.csv': [entryHeader],
    'reminders.csv': [expect.stringMatching(/^Vehicle,Title,/)],
    'vehicles.csv': [
      expect.stringMatching(/^Vehicle,Make,/),
      expect.stringMatching(/^Blue hatch,/),
    ],
  });
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('12. importing malformed JSON shows the error and changes no data', async () => {
  const app = await renderApp(RECORDS);
  const dataBefore = await readStoredData(app);

  await openSettingsRow('Import a backup');
  await chooseBackupFile(app.adapters, Buffer.from('{"schemaVersion": 1, "vehicles": ['));

  expect(screen.getByText('File is not a valid backup')).toBeOnTheScreen();
  expect(screen.getByText('The file is incomplete, or is not JSON or ZIP.')).toBeOnTheScreen();
  expect(await readStoredData(app)).toEqual(dataBefore);
});

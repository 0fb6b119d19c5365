import { screen } from '@testing-library/react-native';

import { openSettingsRow } from '../support/appFlows';
import { getSharedFile } from '../support/backupActions';
import { createFuelEntry, createVehicle } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { pressButton, pressControl } from '../support/userActions';

const RECORDS = {
  vehicles: [createVehicle(), createVehicle({ id: 'truck', name: 'Work truck' })],
  fuelEntries: [
    createFuelEntry({ id: 'last-year', date: '2025-06-01' }),
    createFuelEntry({ id: 'this-year' }),
    createFuelEntry({ id: 'truck-fill-up', vehicleId: 'truck' }),
  ],
};

async function openExportScreen() {
  const { adapters } = await renderApp(RECORDS);
  await openSettingsRow('Export CSV or JSON');
  return adapters;
}

async function chooseOption(rowName, optionName) {
  await pressButton(rowName);
  await pressControl('radio', optionName);
}

test('one kind for one tax year is shared as a plain CSV file', async () => {
  const adapters = await openExportScreen();

  await chooseOption(/^Records/, 'Fill-ups');
  await chooseOption(/^Dates/, 'Last year (2025)');
  await pressButton('Export CSV');

  const { bytes, ...file } = getSharedFile(adapters);
  expect(file).toEqual({
    name: 'Brimlog-fill-ups-2025-01-01-to-2025-12-31.csv',
    mimeType: 'text/csv',
  });
  expect(String(bytes).trim().split('\r\n').slice(1)).toEqual([expect.stringMatching('last-year')]);
});

test('JSON of one vehicle holds only its records', async () => {
  const adapters = await openExportScreen();

  await pressControl('radio', 'JSON');
  await chooseOption(/^Vehicle/, 'Work truck');
  await pressButton('Export JSON');

  expect(JSON.parse(getSharedFile(adapters).bytes)).toMatchObject({
    scope: 'vehicle',
    vehicles: [{ id: 'truck' }],
    fuelEntries: [{ id: 'truck-fill-up' }],
  });
});

test('a date range chosen for CSV does not limit JSON', async () => {
  const adapters = await openExportScreen();

  await chooseOption(/^Dates/, 'Last year (2025)');
  await pressControl('radio', 'JSON');
  await pressButton('Export JSON');

  expect(JSON.parse(getSharedFile(adapters).bytes).fuelEntries).toHaveLength(3);
});

test('the screen says that JSON holds no photo files', async () => {
  await openExportScreen();
  await pressControl('radio', 'JSON');
  expect(screen.getByText(/A JSON file holds no photo files/)).toBeOnTheScreen();
});

test('the share menu of a vehicle preselects that vehicle', async () => {
  await renderApp(RECORDS);

  await pressButton(/^Work truck/);
  await pressButton('Share records');
  await pressButton('Export CSV or JSON');

  expect(screen.getByRole('button', { name: 'Vehicle, Work truck' })).toBeOnTheScreen();
});

test('a failed write is reported', async () => {
  const adapters = await openExportScreen();

  adapters.fileStore.failNextWrite(2);
  await pressButton('Export CSV');

  expect(screen.getByText('Export failed, try again')).toBeOnTheScreen();
  expect(adapters.shareSheet.shareFile).not.toHaveBeenCalled();
});

test('a failed share sheet is reported', async () => {
  const adapters = await openExportScreen();

  adapters.shareSheet.shareFile.mockRejectedValueOnce(new Error('Injected failure: share'));
  await pressButton('Export CSV');

  expect(screen.getByText('Export failed, try again')).toBeOnTheScreen();
});

test('an empty garage has nothing to export', async () => {
  await renderApp();
  await openSettingsRow('Export CSV or JSON');
  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { addFuelEntry, openSettingsRow, openTab, renderVehicleHome } from '../support/appFlows';
import { chooseBackupFile, getSharedFile } from '../support/backupActions';
import { readStoredData, writePhotoFiles } from '../support/backupFiles';
import {
  createFuelEntry,
  createPhoto,
  createReminder,
  createServiceEntry,
} from '../support/factories';
import { renderServiceForm } from '../support/photoFlows';
import { renderApp } from '../support/renderApp';
import { fillFields, pressButton, pressControl } from '../support/userActions';
import { extractZipArchive } from '../support/zipArchives';

const RECORDS = { fuelEntries: [createFuelEntry()], serviceEntries: [createServiceEntry()] };

async function addTwoFullTanks() {
  await renderVehicleHome();
  await addFuelEntry({ Odometer: '42000', Volume: '10' });
  await addFuelEntry({ Odometer: '42300', Volume: '10' });
}

function getFuelRow(odometerText) {
  return screen.getByRole('button', { name: new RegExp(`^Fill-up.*${odometerText}`) });
}

async function addReminderAndFuelEntry() {
  await renderVehicleHome();
  await openTab('Reminders');
  await pressButton('Add reminder');
  await pressControl('radio', 'Oil');
  await fillFields({ 'Every (mi)': '5000', 'Last done at': '38000' });
  await pressButton('Save');
  await openTab('Log');
  await addFuelEntry({ Odometer: '42600', Volume: '10' });
  await openTab('Reminders');
}

test('check 1: a first launch shows the empty Garage and requests no sign-in', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Add your first vehicle' })).toBeVisible();
  expect(screen.queryByText(/sign in|log in/i)).toBeNull();
});

test('check 2: an added vehicle appears on a card with its odometer', async () => {
  await renderApp();

  await pressButton('Add your first vehicle');
  await fillFields({ Name: 'Blue hatch', Odometer: '42000' });
  await pressControl('radio', 'mi');
  await pressControl('radio', 'US gallons');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Open Blue hatch/ })).toBeVisible();
  expect(screen.getByText('42,000 mi')).toBeVisible();
});

test('check 3: the second full fill-up shows 30.0 MPG', async () => {
  await addTwoFullTanks();

  expect(getFuelRow('42,300 mi')).toHaveTextContent(/30\.0 MPG$/);
});

test('check 3: switching the display to L/100km shows 7.8', async () => {
  await addTwoFullTanks();

  await pressButton('Back');
  await pressButton('Settings');
  await pressButton(/^Economy/);
  await pressControl('radio', 'L/100km');
  await pressButton('Back');
  await pressButton(/^Open Blue hatch/);

  expect(getFuelRow('42,300 mi')).toHaveTextContent(/7\.8 L\/100km$/);
});

test('check 4: a fill-up marked as missed shows no economy', async () => {
  await addTwoFullTanks();

  await pressButton('Fill-up');
  await fillFields({ Odometer: '42600', Volume: '10' });
  await pressControl('switch', 'Missed previous fill-up');
  await pressButton('Save');

  expect(getFuelRow('42,600 mi')).toHaveTextContent(/—$/);
});

test('check 5: 12.5 gal at 3.20 shows a total of 40.00', async () => {
  await renderVehicleHome();

  await pressButton('Fill-up');
  await fillFields({ Volume: '12.5', Price: '3.20' });

  expect(screen.getByLabelText('Total')).toHaveDisplayValue('40.00');
});

test('check 6: a reminder is due soon with 400 remaining', async () => {
  await addReminderAndFuelEntry();

  expect(screen.getByText('Due soon')).toBeVisible();
  expect(screen.getByText('400 mi left')).toBeVisible();
});

test('check 7: Mark done at 42650 makes the reminder OK and due at 47650', async () => {
  await addReminderAndFuelEntry();

  await pressButton(/^Mark done/);
  await fillFields({ Odometer: '42650' });
  await pressButton('Save');

  expect(screen.getByText('Due at 47,650 mi')).toBeVisible();
  expect(screen.getByText('OK')).toBeVisible();
});

test('check 8: services in two months give two non-zero bars, and the other months are zero', async () => {
  await renderVehicleHome({
    serviceEntries: [
      createServiceEntry({ date: '2026-08-01', cost: 80 }),
      createServiceEntry({ date: '2026-08-31', cost: 14.5 }),
      createServiceEntry({ date: '2026-10-05', cost: 240 }),
    ],
  });

  await openTab('Stats');
  await pressControl('radio', 'Month');

  const bars = screen.getAllByRole('radio', { name: /: \$/ });
  expect(bars.map((bar) => bar.props.accessibilityLabel)).toEqual([
    'November 2025: $0.00',
    'December 2025: $0.00',
    'January 2026: $0.00',
    'February 2026: $0.00',
    'March 2026: $0.00',
    'April 2026: $0.00',
    'May 2026: $0.00',
    'June 2026: $0.00',
    'July 2026: $0.00',
    'August 2026: $94.50. Service $94.50',
    'September 2026: $0.00',
    'October 2026: $240.00. Service $240.00',
  ]);
});

test('check 9: with photo access denied, the message appears and the entry saves', async () => {
  const { adapters, repository } = await renderServiceForm();
  adapters.photoPicker.pickPhotos.mockResolvedValue({ status: 'denied' });

  await pressButton('Add photo from library');
  expect(screen.getByText(/Photo access is off.*Open settings/)).toBeVisible();
  await pressButton('Save');

  expect(await repository.getGarageRecords()).toMatchObject({
    serviceEntries: [{ title: 'Oil and filter' }],
    photos: [],
  });
});

test('check 10: exporting CSV offline opens the share sheet with files that have a header row', async () => {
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

test('check 11: a deleted vehicle leaves the Garage and its photo files are removed', async () => {
  const fuelEntry = createFuelEntry();
  const serviceEntry = createServiceEntry();
  const photos = [
    createPhoto(),
    createPhoto({ ownerType: 'fuel', ownerId: fuelEntry.id }),
    createPhoto({ ownerType: 'service', ownerId: serviceEntry.id }),
  ];
  const app = await renderVehicleHome({
    fuelEntries: [fuelEntry],
    serviceEntries: [serviceEntry],
    reminders: [createReminder()],
    photos,
  });
  await writePhotoFiles(app, photos);

  await pressButton('Edit vehicle');
  await pressButton('Delete vehicle');
  await fillFields({ 'Type “Blue hatch” to confirm': 'Blue hatch' });
  await pressButton('Delete');

  expect(screen.getByRole('button', { name: 'Add your first vehicle' })).toBeVisible();
  expect(await app.adapters.fileStore.listFileNames('photos')).toEqual([]);
});

test('check 12: importing malformed JSON shows the error and changes no data', async () => {
  const app = await renderApp(RECORDS);
  const dataBefore = await readStoredData(app);

  await openSettingsRow('Import a backup');
  await chooseBackupFile(app.adapters, Buffer.from('{"schemaVersion": 1, "vehicles": ['));

  expect(screen.getByText('File is not a valid backup')).toBeOnTheScreen();
  expect(screen.getByText('The file is incomplete, or is not JSON or ZIP.')).toBeOnTheScreen();
  expect(await readStoredData(app)).toEqual(dataBefore);
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFuelEntry, VEHICLE_ID } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { advanceTime, fillFields, pressButton, pressControl } from '../support/userActions';

const FUELLY_TEXT = [
  'car_name, odometer, miles, gallons, price, fuelup_date',
  'Pickup,42300,300,10,3.6,2024-04-15',
  'Pickup,42000,0,10,3.5,2024-03-05',
].join('\n');

async function openImportScreen(content, records) {
  const app = await renderApp(records);
  const uri = app.adapters.writeCacheFile('csv', Buffer.from(content));
  app.adapters.documentPicker.pickDocument.mockResolvedValueOnce({ uri, name: 'history.csv' });
  await pressButton('Settings');
  await pressButton('Import from another app');
  return { ...app, uri };
}

async function pickFile(content, records) {
  const app = await openImportScreen(content, records);
  await pressButton('Choose a file');
  return app;
}

async function getFuelEntries(repository) {
  return (await repository.getGarageRecords()).fuelEntries;
}

test('shows that it is reading before it parses the file', async () => {
  await openImportScreen(FUELLY_TEXT);

  await act(
    async () => void fireEvent.press(screen.getByRole('button', { name: 'Choose a file' })),
  );

  expect(screen.getByRole('button', { name: 'Reading your file…' })).toBeBusy();
  await advanceTime();
});

test('previews the source, the period, the economy and the latest records', async () => {
  await pickFile(FUELLY_TEXT);

  expect(screen.getByText('Fuelly export')).toBeOnTheScreen();
  expect(screen.getByText('Mar 2024 – Apr 2024')).toBeOnTheScreen();
  expect(screen.getAllByText('30.0 MPG')).toHaveLength(2);
  expect(screen.getByText('$36.00')).toBeOnTheScreen();
});

test('points out readings that conflict with those of the chosen vehicle', async () => {
  const fuelEntries = [createFuelEntry({ date: '2024-05-01', odometer: 9000 })];
  await pickFile(FUELLY_TEXT.replaceAll('Pickup', 'Blue hatch'), { fuelEntries });

  expect(screen.getByText(/^Odometer out of order: 1 reading/)).toBeOnTheScreen();
});

test('imports into a new vehicle and shows it in the Garage', async () => {
  const { repository } = await pickFile(FUELLY_TEXT);

  await pressButton('Import 2 records');

  expect(screen.getByText('2 records imported')).toBeOnTheScreen();
  expect(screen.getByText('Pickup')).toBeOnTheScreen();
  expect(await getFuelEntries(repository)).toHaveLength(2);
});

test('lets the owner name the new vehicle', async () => {
  const { repository } = await pickFile(FUELLY_TEXT);

  await pressButton('Vehicle, New: Pickup');
  await fillFields({ Name: 'Work truck' });
  await pressButton('Done');
  await pressButton('Import 2 records');

  expect(await repository.getVehicles()).toMatchObject([{ name: 'Work truck' }]);
});

test('converts to the units of the chosen vehicle', async () => {
  const text = 'Date,Odometer (km),Litres\n2024-03-05,16093.44,37.854118';
  const { repository } = await pickFile(text, {});

  await pressButton(/^Vehicle, New: My car/);
  await pressControl('radio', 'Blue hatch');
  expect(screen.getByText('Converted to mi and gal')).toBeOnTheScreen();
  await pressButton('Import 1 record');

  expect(await getFuelEntries(repository)).toMatchObject([
    { vehicleId: VEHICLE_ID, odometer: 10000, volume: 10 },
  ]);
});

test('imports only after the units and the date order are answered', async () => {
  const { repository } = await pickFile('Date,Odometer,FuelConsumed,Cost\n03/04/2024,900,8,30');
  expect(screen.getByRole('button', { name: 'Answer 3 questions first' })).toBeDisabled();

  await pressControl('radio', 'mi');
  await pressControl('radio', 'Litres');
  await pressControl('radio', 'Month first');
  await pressButton('Import 1 record');

  expect(await repository.getGarageRecords()).toMatchObject({
    vehicles: [{ distanceUnit: 'mi', fuelUnit: 'L' }],
    fuelEntries: [{ date: '2024-03-04' }],
  });
});

test('reads an unmarked price as pence once the owner answers miles', async () => {
  await pickFile('Date,Odometer,Litres,Price per litre\n2024-03-05,42000,40,149.9');

  await pressControl('radio', 'mi');

  expect(screen.getByText('$59.96')).toBeOnTheScreen();
});

test('asks about an ambiguous column before the preview', async () => {
  await pickFile('Date,Odometer (mi),Gallons,Price\n2024-03-05,42000,10,3.5');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();

  await pressButton(/^Unit price, Choose a column/);
  await pressButton('Price');
  await pressButton('Continue');

  expect(screen.getByText('$35.00')).toBeOnTheScreen();
});

test('lets the owner change a matched column', async () => {
  await pickFile('Date,Odometer (mi),Gallons,Cost,Card\n2024-03-05,42000,10,35,33');

  await pressButton('Columns, 4 of 5 matched');
  await pressButton(/^Total cost, Cost/);
  await pressControl('radio', 'Card');
  await pressButton('Continue');

  expect(screen.getByText('$33.00')).toBeOnTheScreen();
});

test('lists a row that is left out with its line and reason', async () => {
  await pickFile(`${FUELLY_TEXT}\nPickup,0,0,9,3.4,2024-02-01`);

  await pressButton('1 row will be left out. See which and why');

  expect(screen.getByText('Line 4')).toBeOnTheScreen();
  expect(screen.getByText('The odometer is missing.')).toBeOnTheScreen();
});

test('offers nothing to import when every record is stored', async () => {
  const fuelEntries = [
    createFuelEntry({ date: '2024-03-05' }),
    createFuelEntry({ date: '2024-04-15', odometer: 42300, totalCost: 36 }),
  ];
  await pickFile(FUELLY_TEXT, { fuelEntries });

  expect(screen.getByText(/2 records are already in Brimlog/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
});

test('imports once on a double tap', async () => {
  const { repository } = await pickFile(FUELLY_TEXT);
  const button = screen.getByRole('button', { name: 'Import 2 records' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();

  expect(await getFuelEntries(repository)).toHaveLength(2);
});

test('stores nothing when the import is canceled', async () => {
  const { repository } = await pickFile(FUELLY_TEXT);

  await act(
    async () => void fireEvent.press(screen.getByRole('button', { name: 'Import 2 records' })),
  );
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  await advanceTime();

  expect(await repository.getVehicles()).toEqual([]);
});

test('stores nothing and keeps the preview when a write fails', async () => {
  const { repository, adapters } = await pickFile(FUELLY_TEXT);
  adapters.sqlConnection.failNextWrite(1);

  await pressButton('Import 2 records');

  expect(screen.getByText('Could not import, try again')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 2 records' })).toBeEnabled();
  expect(await repository.getVehicles()).toEqual([]);
});

test('says how to save a file in another encoding', async () => {
  await pickFile(Buffer.from('Date,Kilométrage', 'latin1'));

  expect(screen.getByText(/This file is not UTF-8 text/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose another file' })).toBeEnabled();
});

test('deletes the picked copy of the file', async () => {
  const { adapters, uri } = await pickFile(FUELLY_TEXT);

  expect(adapters.fileStore.files.has(uri)).toBe(false);
});

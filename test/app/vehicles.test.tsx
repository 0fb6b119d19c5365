import { screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../fakes/fakeAdapters';
import { openTab, renderVehicleHome } from '../support/appFlows';
import {
  createFuelEntry,
  createReminder,
  createServiceEntry,
  createVehicle,
  GERMAN_REGION,
} from '../support/factories';
import { renderApp, returnToForeground } from '../support/renderApp';
import { fillFields, pressButton, pressControl } from '../support/userActions';

async function openEditForm(records) {
  const app = await renderVehicleHome(records);
  await pressButton('Edit vehicle');
  return app;
}

describe('Vehicle Form', () => {
  test.each([
    [{ Name: ' ' }, 'Enter a name'],
    [{ Name: 'x'.repeat(41) }, 'Use at most 40 characters'],
    [{ Odometer: '' }, 'Enter the odometer reading'],
    [{ Year: '1899' }, 'Enter a whole number from 1900 to 2027'],
    [{ Year: '2028' }, 'Enter a whole number from 1900 to 2027'],
  ])('refuses %j', async (fields, expectedMessage) => {
    await openEditForm();
    await fillFields(fields);
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('takes the first units and the currency from the region', async () => {
    await renderApp(undefined, createFakeAdapters({ region: GERMAN_REGION }));
    await pressButton('Add vehicle');
    await fillFields({ Name: 'Golf', Odometer: '42.000' });
    await pressButton('Save');
    expect(screen.getByText('42.000 km')).toBeVisible();
    expect(screen.getByText('€0,00')).toBeVisible();
  });

  test('shows an edit on the Garage card', async () => {
    await openEditForm();
    await fillFields({ Make: 'Honda', Model: 'Fit', Year: '2019' });
    await pressButton('Save');
    expect(screen.getByText('2019 Honda Fit')).toBeVisible();
  });

  test('changes the units of a vehicle without entries', async () => {
    await openEditForm();
    await pressControl('radio', 'km');
    await pressButton('Save');
    expect(screen.getByText('42,000 km')).toBeVisible();
  });

  test('locks the units of a vehicle with entries', async () => {
    await openEditForm({ fuelEntries: [createFuelEntry()] });
    expect(screen.getByText('Fixed once a vehicle has records')).toBeVisible();
    expect(screen.queryByRole('radio', { name: 'km' })).toBeNull();
  });
});

describe('archiving', () => {
  const archivedRecords = { vehicles: [createVehicle({ archived: true })] };

  test('moves the vehicle out of the Garage', async () => {
    await openEditForm();
    await pressButton(/^Archive vehicle/);
    expect(screen.queryByText('Blue hatch')).toBeNull();
    expect(screen.getByRole('button', { name: 'Archived vehicles, 1' })).toBeVisible();
  });

  test('is undone by Restore', async () => {
    await renderApp(archivedRecords);
    await pressButton(/^Archived vehicles/);
    await pressButton('Restore Blue hatch');
    await pressButton('Back to the Garage');
    expect(screen.getByRole('button', { name: 'Fill-up for Blue hatch' })).toBeVisible();
  });

  test('leaves its reminders out of the due count', async () => {
    await renderApp({ ...archivedRecords, reminders: [createReminder({ lastDoneOdometer: 0 })] });
    await pressButton(/^Archived vehicles/);
    expect(screen.queryByText('1 due')).toBeNull();
  });
});

describe('deleting', () => {
  test('stays disabled until the name is typed', async () => {
    await openEditForm();
    await pressButton('Delete vehicle');
    await fillFields({ 'Type “Blue hatch” to confirm': 'Blue' });
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('accepts the name in another case and with outer spaces', async () => {
    await openEditForm();
    await pressButton('Delete vehicle');
    await fillFields({ 'Type “Blue hatch” to confirm': ' BLUE hatch ' });
    await pressButton('Delete');
    expect(screen.getByText('Add your first vehicle')).toBeVisible();
  });
});

describe('totals', () => {
  const records = {
    fuelEntries: [
      createFuelEntry({ date: '2026-09-24', totalCost: 1 }),
      createFuelEntry({ date: '2026-09-25', totalCost: 20 }),
      createFuelEntry({ date: '2026-10-01', totalCost: 300.1 }),
    ],
    serviceEntries: [createServiceEntry({ date: '2026-10-24', cost: 4000.2 })],
  };

  test('shows the month-to-date cost on the card', async () => {
    await renderApp(records);
    expect(screen.getByText('$4,300.30')).toBeVisible();
  });

  test('counts today and the 29 days before it in the header', async () => {
    await renderVehicleHome(records);
    expect(screen.getByText('$4,320.30')).toBeVisible();
  });

  test('reads the date again on a return to the foreground', async () => {
    const { adapters } = await renderApp(records);
    adapters.getCurrentTime.mockReturnValue(new Date('2026-11-01T08:00:00'));
    await returnToForeground();
    expect(await screen.findByText('$0.00')).toBeVisible();
  });
});

test('the header shows the economy of the latest tank', async () => {
  const fuelEntries = [42000, 42300, 42660].map((odometer) => createFuelEntry({ odometer }));
  await renderVehicleHome({ fuelEntries });
  await openTab('Reminders');
  expect(screen.getByText('36.0 MPG')).toBeVisible();
});

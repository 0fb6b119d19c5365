import { screen } from '@testing-library/react-native';

import {
  addFuelEntry,
  getRecordRowLabels,
  openSettingsRow,
  openTab,
  renderVehicleHome,
} from '../support/appFlows';
import {
  createFuelEntry,
  createOdometerEntry,
  createReminder,
  createVehicle,
} from '../support/factories';
import { renderApp } from '../support/renderApp';
import { fillFields, pressButton, pressControl } from '../support/userActions';

const DUE_AT_43000 = createReminder();

async function openReminders(records) {
  const app = await renderVehicleHome(records);
  await openTab('Reminders');
  return app;
}

async function addOilService(odometerText) {
  await pressButton('Service');
  await pressControl('checkbox', 'Oil');
  await fillFields({ Odometer: odometerText });
  await pressButton('Save');
}

describe('due reminders', () => {
  const reminders = [
    DUE_AT_43000,
    createReminder({ title: 'Brake check', lastDoneOdometer: 37385 }),
    createReminder({ title: 'Tire rotation', lastDoneOdometer: 36785 }),
  ];

  test('are counted on the Garage banner and card', async () => {
    await renderApp({ reminders });
    expect(screen.getByText('2 reminders are due')).toBeVisible();
    expect(screen.getByText('2 due')).toBeVisible();
  });

  test('are counted on the tab', async () => {
    await renderVehicleHome({ reminders });
    expect(screen.getByRole('button', { name: 'Due: 2, Reminders' })).toBeVisible();
  });

  test('are listed most urgent first, one tap from the banner', async () => {
    await renderApp({ reminders });
    await pressButton('Tire rotation, Blue hatch, 215 mi over');
    const texts = screen.getAllByText(/mi (left|over)$/).map((text) => text.props.children);
    expect(texts).toEqual(['215 mi over', '385 mi left', '1,000 mi left']);
  });

  test('follow the due-soon distance in Settings', async () => {
    await renderApp({ reminders });
    await openSettingsRow(/^Due soon within/);
    await fillFields({ 'Distance in mi or km': '1,000' });
    await pressButton('Save');
    await pressButton('Back');
    expect(screen.getByText('3 due')).toBeVisible();
  });

  test('are named in the toast of the save that made them due', async () => {
    await renderVehicleHome({ reminders: [DUE_AT_43000] });
    await addFuelEntry({ Odometer: '42600', Volume: '10' });
    expect(screen.getByText('Oil change is due soon')).toBeOnTheScreen();
  });

  test('recover when a mistyped odometer is corrected', async () => {
    await renderVehicleHome({
      reminders: [DUE_AT_43000],
      fuelEntries: [createFuelEntry({ odometer: 426000 })],
    });
    await pressButton(/^Fill-up ·/);
    await pressButton('Edit');
    await fillFields({ Odometer: '42600' });
    await pressButton('Save');
    await pressButton('Back');
    await openTab('Reminders');
    expect(screen.getByText('400 mi left')).toBeVisible();
  });
});

describe('the Reminders tab', () => {
  test('estimates a date from the recent daily distance', async () => {
    const odometerEntries = [
      createOdometerEntry({ date: '2026-10-04', odometer: 41000 }),
      createOdometerEntry(),
    ];
    await openReminders({ reminders: [DUE_AT_43000], odometerEntries });
    expect(screen.getByText('Due at 43,000 mi · around Nov 13')).toBeVisible();
  });

  test('adds a common reminder from the empty state', async () => {
    await openReminders();
    await pressButton(/^Insurance renewal/);
    await pressButton('Save');
    expect(screen.getByText('Due on Oct 24, 2027')).toBeVisible();
  });

  test('suggests no oil change for an electric vehicle', async () => {
    await openReminders({ vehicles: [createVehicle({ fuelUnit: 'kWh' })] });
    expect(screen.getByText('Tire rotation')).toBeVisible();
    expect(screen.queryByText('Oil change')).toBeNull();
  });

  test('starts a new reminder with a type that has none', async () => {
    await openReminders({ reminders: [DUE_AT_43000] });
    await pressButton('Add reminder');
    expect(screen.getByRole('radio', { name: 'Tires' })).toBeChecked();
  });

  test('pre-fills the service of Mark done from the reminder', async () => {
    const { repository } = await openReminders({ reminders: [DUE_AT_43000] });
    await pressButton(/^Mark done/);
    await pressButton('Save');
    expect((await repository.getGarageRecords()).serviceEntries).toMatchObject([
      { types: ['oil'], title: 'Oil change', odometer: 42000 },
    ]);
  });

  test('deletes a reminder after confirmation', async () => {
    await openReminders({ reminders: [DUE_AT_43000] });
    await pressButton(/^Edit Oil change/);
    await pressButton('Delete reminder');
    await pressButton('Delete');
    expect(screen.getByText('No reminders yet')).toBeVisible();
  });
});

describe('the reminder form', () => {
  async function openNewForm() {
    await openReminders();
    await pressButton('Add reminder');
  }

  test('shows both due values while typing', async () => {
    await openNewForm();
    await fillFields({ 'Every (mi)': '3000', 'Every (months)': '6' });
    expect(screen.getByText('Due at 45,000 mi or on Apr 24, 2027')).toBeVisible();
  });

  test.each([
    ['', 'Enter a distance, months or both'],
    ['0', 'Must be more than 0'],
  ])('refuses the interval "%s"', async (intervalText, expectedMessage) => {
    await openNewForm();
    await fillFields({ 'Every (mi)': intervalText });
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('applies the template of a newly selected type', async () => {
    await openNewForm();
    await pressControl('radio', 'Tires');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tire rotation');
  });

  test('keeps a typed interval when the type changes', async () => {
    await openNewForm();
    await fillFields({ 'Every (mi)': '7500' });
    await pressControl('radio', 'Tires');
    expect(screen.getByLabelText('Every (mi)')).toHaveDisplayValue('7500');
  });
});

describe('after a service is logged', () => {
  test('offers a reminder that starts from that service', async () => {
    await renderVehicleHome({ vehicles: [createVehicle({ startOdometer: 63000 })] });
    await addOilService('61200');
    await pressButton(/^Create reminder from this\?/);
    await pressButton('Save');
    await openTab('Reminders');
    expect(screen.getByText('Due at 66,200 mi')).toBeVisible();
  });

  test('offers to reset a reminder of its type', async () => {
    await renderVehicleHome({ reminders: [DUE_AT_43000] });
    await addOilService('42500');
    await pressButton(/Reset reminder$/);
    await openTab('Reminders');
    expect(screen.getByText('Due at 47,500 mi')).toBeVisible();
  });

  test('offers nothing for a service before the last one', async () => {
    await renderVehicleHome({ reminders: [DUE_AT_43000] });
    await addOilService('33000');
    expect(screen.queryByText(/Reset reminder|Create reminder/)).toBeNull();
  });
});

describe('odometer readings', () => {
  test('are added from the header and update the reminders', async () => {
    await openReminders({ reminders: [DUE_AT_43000] });
    await pressButton(/add a reading$/);
    await fillFields({ Odometer: '43100' });
    await pressButton('Save');
    expect(screen.getByText('100 mi over')).toBeVisible();
  });

  test('point to a starting odometer that is above all of them', async () => {
    await renderVehicleHome({ odometerEntries: [createOdometerEntry({ odometer: 4200 })] });
    await pressButton(/add a reading$/);
    expect(screen.getByRole('button', { name: /starting odometer, 42,000 mi/ })).toBeVisible();
  });

  test('are edited from the Log', async () => {
    await renderVehicleHome({ odometerEntries: [createOdometerEntry()] });
    await pressButton(/^Odometer reading/);
    await pressButton('Edit');
    await fillFields({ Odometer: '42050' });
    await pressButton('Save');
    await pressButton('Back');
    expect(getRecordRowLabels()).toEqual(['Odometer reading, Oct 24 · 42,050 mi']);
  });

  test('are deleted from the Log', async () => {
    await renderVehicleHome({ odometerEntries: [createOdometerEntry()] });
    await pressButton(/^Odometer reading/);
    await pressButton('Delete reading');
    await pressButton('Delete');
    expect(screen.getByText('No records yet')).toBeVisible();
  });
});

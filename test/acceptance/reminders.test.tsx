import { screen } from '@testing-library/react-native';

import { addFuelEntry, openTab, renderVehicleHome } from '../support/appFlows';
import { fillFields, pressButton, pressControl } from '../support/userActions';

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

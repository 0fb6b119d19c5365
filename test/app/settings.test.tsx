import { screen } from '@testing-library/react-native';

import { createFuelEntry } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { fillFields, pressButton } from '../support/userActions';

test('keeps a changed currency symbol over a relaunch', async () => {
  const { relaunchApp } = await renderApp({ fuelEntries: [createFuelEntry()] });
  await pressButton('Settings');
  await pressButton(/^Currency symbol/);
  await fillFields({ 'Symbol, up to 3 characters': '£' });
  await pressButton('Save');
  await relaunchApp();
  expect(screen.getByText('£35.00')).toBeVisible();
});

test('says on iOS that the device backup includes the data', async () => {
  await renderApp();
  await pressButton('Settings');
  expect(screen.getByText(/^Nothing leaves this device.*iPhone’s own backup/)).toBeVisible();
});

import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { fillFields, pressButton, pressControl } from '../support/userActions';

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

  expect(screen.getByRole('button', { name: 'Open Blue hatch' })).toBeVisible();
  expect(screen.getByText('42,000 mi')).toBeVisible();
});

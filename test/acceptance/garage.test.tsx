import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

test('check 1: a first launch shows the empty Garage and requests no sign-in', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Add your first vehicle' })).toBeVisible();
  expect(screen.queryByText(/sign in|log in/i)).toBeNull();
});

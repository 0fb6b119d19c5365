import { screen } from '@testing-library/react-native';

import { openTestRepository } from '../support/openTestRepository';
import { mountApp, renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

async function renderWithBrokenDatabase(breakDatabase) {
  const { adapters, repository } = await openTestRepository({});
  await breakDatabase(adapters);
  await mountApp(adapters);
  return repository;
}

function failNextOpen(adapters) {
  adapters.openSqlConnection.mockRejectedValueOnce(new Error('Injected failure: open'));
}

function addNewerSchemaVersion(adapters) {
  console.warn.mockImplementationOnce(() => {});
  return adapters.sqlConnection.executeScript('INSERT INTO schemaVersion VALUES (999)');
}

test('shows an error screen when the database does not open', async () => {
  await renderWithBrokenDatabase(failNextOpen);
  expect(screen.getByText('Could not open your records')).toBeVisible();
});

test('shows the stored vehicles after Retry', async () => {
  await renderWithBrokenDatabase(failNextOpen);
  await pressButton('Retry');
  expect(await screen.findByText('Blue hatch')).toBeVisible();
});

test('asks for an update when the database is from a newer version', async () => {
  await renderWithBrokenDatabase(addNewerSchemaVersion);
  expect(screen.getByText(/newer version of Brimlog/)).toBeVisible();
});

test('keeps the data of a database from a newer version', async () => {
  const repository = await renderWithBrokenDatabase(addNewerSchemaVersion);
  expect(await repository.getVehicles()).toHaveLength(1);
});

test('recovers from a failed read through Retry', async () => {
  const { adapters } = await renderApp({});
  jest
    .spyOn(adapters.sqlConnection, 'selectRows')
    .mockRejectedValueOnce(new Error('Injected failure: read'));
  await pressButton(/^Open Blue hatch/);
  await pressButton('Retry');
  expect(screen.getByText('No records yet')).toBeVisible();
});

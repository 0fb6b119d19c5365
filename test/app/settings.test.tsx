import { screen } from '@testing-library/react-native';

import { openSettingsRow } from '../support/appFlows';
import { createInstallation, readStoredData, writePhotoFiles } from '../support/backupFiles';
import { createFuelEntry, createPhoto, createReminder } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { fillFields, pressButton } from '../support/userActions';

test('keeps a changed currency symbol over a relaunch', async () => {
  const { relaunchApp } = await renderApp({ fuelEntries: [createFuelEntry()] });
  await openSettingsRow(/^Currency symbol/);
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

describe('Delete all data', () => {
  const records = {
    fuelEntries: [createFuelEntry()],
    reminders: [createReminder()],
    photos: [createPhoto()],
  };

  async function deleteAllData() {
    await openSettingsRow('Delete all data');
    await fillFields({ 'Type “delete” to confirm': ' Delete ' });
    await pressButton('Delete all');
  }

  test('needs the typed confirmation', async () => {
    await renderApp(records);
    await openSettingsRow('Delete all data');
    expect(screen.getByRole('button', { name: 'Delete all' })).toBeDisabled();
  });

  test('leaves the data and the Garage of a new installation', async () => {
    const app = await renderApp(records);
    await app.repository.updateSettings({ currencySymbol: '£' });

    await deleteAllData();

    expect(screen.getByRole('button', { name: 'Add your first vehicle' })).toBeOnTheScreen();
    expect(await readStoredData(app)).toEqual(await readStoredData(await createInstallation()));
  });

  test('removes the photos and the cached exports', async () => {
    const app = await renderApp(records);
    const { fileStore } = app.adapters;
    await writePhotoFiles(app, records.photos);
    await fileStore.writeBytes(fileStore.getUri('exports', 'Brimlog.csv'), [1]);

    await deleteAllData();

    expect(fileStore.files.size).toBe(0);
  });

  test('removes the form draft', async () => {
    const { repository } = await renderApp(records);
    await repository.setLocalState('formDraft', { values: { note: 'Private' } });

    await deleteAllData();

    expect(await repository.getLocalState('formDraft')).toBeNull();
  });
});

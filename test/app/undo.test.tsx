import { screen } from '@testing-library/react-native';

import { UNDO_DURATION_MS } from '@/src/lib/toasts';

import { openSettingsRow, renderVehicleHome } from '../support/appFlows';
import { writePhotoFiles } from '../support/backupFiles';
import { createPhoto, createReminder, createServiceEntry } from '../support/factories';
import { advanceTime, pressButton } from '../support/userActions';

const service = createServiceEntry();
const photo = createPhoto({ ownerType: 'service', ownerId: service.id });
const reminder = createReminder({ lastDoneOdometer: 42000, linkedServiceId: service.id });
const RECORDS = { serviceEntries: [service], photos: [photo], reminders: [reminder] };

async function openDeleteConfirmation() {
  const app = await renderVehicleHome(RECORDS);
  await writePhotoFiles(app, RECORDS.photos);
  await pressButton(/^Oil and filter/);
  await pressButton('Delete service');
  return app;
}

async function deleteService() {
  const app = await openDeleteConfirmation();
  await pressButton('Delete');
  return app;
}

test('says in the confirmation that a linked reminder stays', async () => {
  await openDeleteConfirmation();
  expect(screen.getByText(/The “Oil change” reminder stays as it is/)).toBeVisible();
});

test('keeps the values of the reminder and clears its link', async () => {
  const { repository } = await deleteService();
  expect((await repository.getGarageRecords()).reminders).toEqual([
    { ...reminder, linkedServiceId: null },
  ]);
});

test('deletes the photo file when Undo expires', async () => {
  const { adapters } = await deleteService();
  await advanceTime(UNDO_DURATION_MS);
  expect(await adapters.fileStore.listFileNames('photos')).toEqual([]);
});

test('restores the record, its photos and its reminder link on Undo', async () => {
  const { repository } = await deleteService();
  await pressButton('Undo');
  expect(await repository.getGarageRecords()).toMatchObject(RECORDS);
});

test('keeps the photo file after Undo', async () => {
  const { adapters } = await deleteService();
  await pressButton('Undo');
  await advanceTime(UNDO_DURATION_MS);
  expect(await adapters.fileStore.listFileNames('photos')).toHaveLength(1);
});

test('restores the record on a second attempt when Undo fails', async () => {
  const { adapters, repository } = await deleteService();
  adapters.sqlConnection.failNextWrite();
  await pressButton('Undo');
  await pressButton('Try again');
  expect(await repository.getGarageRecords()).toMatchObject(RECORDS);
});

test('ends Undo when the backup import opens, so that its expiry cannot delete a restored file', async () => {
  const { adapters } = await deleteService();
  await pressButton('Back');
  await openSettingsRow('Import a backup');
  expect(await adapters.fileStore.listFileNames('photos')).toEqual([]);
});

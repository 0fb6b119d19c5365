import { screen } from '@testing-library/react-native';

import { renderVehicleHome } from '../support/appFlows';
import { writePhotoFiles } from '../support/backupFiles';
import {
  createFuelEntry,
  createPhoto,
  createReminder,
  createServiceEntry,
} from '../support/factories';
import { renderServiceForm } from '../support/photoFlows';
import { fillFields, pressButton } from '../support/userActions';

test('check 9: with photo access denied, the message appears and the entry saves', async () => {
  const { adapters, repository } = await renderServiceForm();
  adapters.photoPicker.pickPhotos.mockResolvedValue({ status: 'denied' });

  await pressButton('Add photo from library');
  expect(screen.getByText(/Photo access is off.*Open settings/)).toBeVisible();
  await pressButton('Save');

  expect(await repository.getGarageRecords()).toMatchObject({
    serviceEntries: [{ title: 'Oil and filter' }],
    photos: [],
  });
});

test('check 11: a deleted vehicle leaves the Garage and its photo files are removed', async () => {
  const fuelEntry = createFuelEntry();
  const serviceEntry = createServiceEntry();
  const photos = [
    createPhoto(),
    createPhoto({ ownerType: 'fuel', ownerId: fuelEntry.id }),
    createPhoto({ ownerType: 'service', ownerId: serviceEntry.id }),
  ];
  const app = await renderVehicleHome({
    fuelEntries: [fuelEntry],
    serviceEntries: [serviceEntry],
    reminders: [createReminder()],
    photos,
  });
  await writePhotoFiles(app, photos);

  await pressButton('Edit vehicle');
  await pressButton('Delete vehicle');
  await fillFields({ 'Type “Blue hatch” to confirm': 'Blue hatch' });
  await pressButton('Delete');

  expect(screen.getByRole('button', { name: 'Add your first vehicle' })).toBeVisible();
  expect(await app.adapters.fileStore.listFileNames('photos')).toEqual([]);
});

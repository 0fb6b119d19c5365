import { screen } from '@testing-library/react-native';

import { renderVehicleHome } from '../support/appFlows';
import { createFuelEntry } from '../support/factories';
import {
  addPhotos,
  createPickedImage,
  getDisplayedImageContents,
  getFileContents,
  renderServiceForm,
} from '../support/photoFlows';
import { renderApp, returnToForeground } from '../support/renderApp';
import { advanceTime, fillFields, pressButton } from '../support/userActions';

/** Ends the app while the camera is open, and relaunches it with the photo as a pending result. */
async function relaunchFromCamera({ adapters, relaunchApp }) {
  adapters.photoPicker.pickPhotos.mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Add photo from camera');
  adapters.photoPicker.getPendingPhotos.mockResolvedValue([createPickedImage(adapters, 'pending')]);
  const app = await relaunchApp();
  await advanceTime();
  return app;
}

test('restores the earlier photos and adds the pending one', async () => {
  const app = await renderServiceForm();
  await addPhotos(app.adapters, ['earlier']);
  await relaunchFromCamera(app);
  expect(getDisplayedImageContents(app.adapters)).toEqual(['earlier', 'pending']);
});

test('saves a restored service with its values', async () => {
  const { repository } = await relaunchFromCamera(await renderServiceForm());
  await pressButton('Save');
  expect(await repository.getGarageRecords()).toMatchObject({
    serviceEntries: [{ types: ['oil'], title: 'Oil and filter', odometer: 42100 }],
    photos: [{ ownerType: 'service' }],
  });
});

test('saves a restored edit to the same entry', async () => {
  const fuelEntry = createFuelEntry();
  const app = await renderVehicleHome({ fuelEntries: [fuelEntry] });
  await pressButton(/^Fill-up.*42,000/);
  await pressButton('Edit');
  await fillFields({ Station: 'Harbor Road' });
  await relaunchFromCamera(app);
  await pressButton('Save');
  const { fuelEntries } = await app.repository.getGarageRecords();
  expect(fuelEntries).toEqual([{ ...fuelEntry, note: 'Harbor Road' }]);
});

test('restores the form of a first vehicle', async () => {
  const app = await renderApp();
  await pressButton('Add your first vehicle');
  await fillFields({ Name: 'Blue hatch' });
  await relaunchFromCamera(app);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Blue hatch');
});

test('restores a form a second time', async () => {
  const app = await relaunchFromCamera(await renderServiceForm());
  await relaunchFromCamera(app);
  expect(getDisplayedImageContents(app.adapters)).toEqual(['pending', 'pending']);
});

test('restores the values when the pending result is an error', async () => {
  const app = await renderServiceForm();
  app.adapters.photoPicker.getPendingPhotos.mockRejectedValueOnce(new Error('Injected failure'));
  await relaunchFromCamera(app);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Oil and filter');
});

test('asks before discarding restored values', async () => {
  await relaunchFromCamera(await renderServiceForm());
  await pressButton('Remove photo 1');
  await pressButton('Close');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('deletes the files of a restored form that is discarded', async () => {
  const app = await renderServiceForm();
  await addPhotos(app.adapters);
  await relaunchFromCamera(app);
  await pressButton('Close');
  await pressButton('Discard');
  expect(getFileContents(app.adapters)).toEqual([]);
});

test('opens the Garage at the launch after a restored form was saved', async () => {
  const { relaunchApp } = await relaunchFromCamera(await renderServiceForm());
  await pressButton('Save');
  await relaunchApp();
  expect(screen.getByRole('heading', { name: 'Garage' })).toBeVisible();
});

test('keeps no draft once the picker has returned', async () => {
  const { repository } = await renderServiceForm();
  await pressButton('Add photo from camera');
  expect(await repository.getLocalState('formDraft')).toBeNull();
});

describe('after Open settings', () => {
  async function openSettingsFromForm() {
    const app = await renderServiceForm();
    await addPhotos(app.adapters);
    app.adapters.photoPicker.pickPhotos.mockResolvedValueOnce({ status: 'denied' });
    await pressButton('Add photo from camera');
    await pressButton(/Open settings$/);
    return app;
  }

  test('restores the form when the app was ended', async () => {
    const { adapters, relaunchApp } = await openSettingsFromForm();
    await relaunchApp();
    await advanceTime();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Oil and filter');
    expect(getDisplayedImageContents(adapters)).toEqual(['receipt']);
  });

  test('clears the draft when the app returns to the foreground', async () => {
    const { repository } = await openSettingsFromForm();
    await returnToForeground();
    expect(await repository.getLocalState('formDraft')).toBeNull();
  });

  test('clears the draft when the form is discarded', async () => {
    const { repository } = await openSettingsFromForm();
    await pressButton('Close');
    await pressButton('Discard');
    expect(await repository.getLocalState('formDraft')).toBeNull();
  });
});

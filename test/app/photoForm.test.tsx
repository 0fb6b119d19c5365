import { screen } from '@testing-library/react-native';

import {
  addPhotos,
  createPickedImage,
  getFileContents,
  renderServiceForm,
} from '../support/photoFlows';
import { advanceTime, pressButton } from '../support/userActions';

const PICKER_DELAY_MS = 3000;

async function startSlowPick(adapters) {
  const result = { status: 'picked', images: [createPickedImage(adapters)] };
  adapters.photoPicker.pickPhotos.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, PICKER_DELAY_MS, result)),
  );
  await pressButton('Add photo from library');
}

describe('adding photos', () => {
  test('encodes a photo at 2048 px and quality 0.8', async () => {
    const { adapters } = await renderServiceForm();
    await addPhotos(adapters);
    expect(adapters.imageResizer.resizeImage.mock.lastCall[1]).toEqual({
      maxLongEdge: 2048,
      quality: 0.8,
    });
  });

  test('saves a row and one file, with no copy in the cache', async () => {
    const { adapters, repository } = await renderServiceForm();
    await addPhotos(adapters);
    await pressButton('Save');

    const { photos, serviceEntries } = await repository.getGarageRecords();
    expect(photos).toMatchObject([{ ownerId: serviceEntries[0].id, width: 2048, height: 1536 }]);
    expect([...adapters.fileStore.files.keys()]).toEqual([
      adapters.fileStore.getUri('photos', `${photos[0].id}.jpg`),
    ]);
  });

  test('asks the picker for the remaining count only', async () => {
    const { adapters } = await renderServiceForm();
    await addPhotos(adapters, ['a', 'b', 'c']);
    await pressButton('Add photo from library');
    expect(adapters.photoPicker.pickPhotos).toHaveBeenLastCalledWith('library', 7);
  });

  test('offers no picker at ten photos', async () => {
    const { adapters } = await renderServiceForm();
    await addPhotos(adapters, [...'abcdefghij']);
    expect(screen.getByText('10 of 10')).toBeVisible();
    expect(screen.queryAllByRole('button', { name: /^Add photo/ })).toEqual([]);
  });

  test('keeps the first ten when the picker returns more', async () => {
    const { adapters } = await renderServiceForm();
    await addPhotos(adapters, [...'abcdefghijkl']);
    expect(screen.getByText('A record holds up to 10 photos')).toBeOnTheScreen();
    expect(getFileContents(adapters)).toEqual([...'abcdefghij']);
  });

  test('deletes the file of a photo that was removed before the first save', async () => {
    const { adapters } = await renderServiceForm();
    await addPhotos(adapters, ['blurred', 'sharp']);
    await pressButton('Remove photo 1');
    await pressButton('Save');
    expect(getFileContents(adapters)).toEqual(['sharp']);
  });

  test('deletes the files of a discarded form', async () => {
    const { adapters } = await renderServiceForm();
    await addPhotos(adapters);
    await pressButton('Close');
    await pressButton('Discard');
    expect(getFileContents(adapters)).toEqual([]);
  });
});

describe('while a photo is pending', () => {
  test('shows progress', async () => {
    await startSlowPick((await renderServiceForm()).adapters);
    expect(screen.getByLabelText('Adding photo')).toBeVisible();
  });

  test('includes the photo in a save', async () => {
    const { adapters, repository } = await renderServiceForm();
    await startSlowPick(adapters);
    await pressButton('Save');
    await advanceTime(PICKER_DELAY_MS);
    expect(await repository.getPhotoIds()).toHaveLength(1);
  });

  test('abandons a save when the photo then fails', async () => {
    const { adapters, repository } = await renderServiceForm();
    await startSlowPick(adapters);
    await pressButton('Save');
    adapters.fileStore.failNextWrite();
    await advanceTime(PICKER_DELAY_MS);
    expect((await repository.getGarageRecords()).serviceEntries).toEqual([]);
  });

  test('stores nothing when the form is discarded after Save was pressed', async () => {
    const { adapters, repository } = await renderServiceForm();
    await startSlowPick(adapters);
    await pressButton('Save');
    await pressButton('Close');
    await pressButton('Discard');
    await advanceTime(PICKER_DELAY_MS);
    expect((await repository.getGarageRecords()).serviceEntries).toEqual([]);
    expect(getFileContents(adapters)).toEqual([]);
  });
});

describe('failures', () => {
  test('reports a refused copy and keeps the input', async () => {
    const { adapters } = await renderServiceForm();
    adapters.fileStore.failNextWrite();
    await addPhotos(adapters);
    expect(screen.getByText('Could not add a photo, try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Oil and filter');
  });

  test('adds the other photos after a refused copy', async () => {
    const { adapters } = await renderServiceForm();
    adapters.fileStore.failNextWrite();
    await addPhotos(adapters, ['refused', 'stored']);
    expect(getFileContents(adapters)).toEqual(['stored']);
  });

  test('reports a picker failure', async () => {
    const { adapters } = await renderServiceForm();
    adapters.photoPicker.pickPhotos.mockRejectedValueOnce(new Error('Injected failure: camera'));
    await pressButton('Add photo from camera');
    expect(screen.getByText('Could not add a photo, try again')).toBeOnTheScreen();
  });

  test('keeps the photo for a second save after a failed one', async () => {
    const { adapters, repository } = await renderServiceForm();
    await addPhotos(adapters);
    adapters.sqlConnection.failNextWrite();
    await pressButton('Save');
    await pressButton('Save');
    expect(await repository.getPhotoIds()).toHaveLength(1);
    expect(getFileContents(adapters)).toEqual(['receipt']);
  });
});

describe('a denied permission', () => {
  async function denyCamera() {
    const { adapters } = await renderServiceForm();
    adapters.photoPicker.pickPhotos.mockResolvedValueOnce({ status: 'denied' });
    await pressButton('Add photo from camera');
    return adapters;
  }

  test('offers the system settings', async () => {
    const adapters = await denyCamera();
    await pressButton(/^Camera access is off.*Open settings$/);
    expect(adapters.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('is no longer shown once a photo is picked', async () => {
    await addPhotos(await denyCamera());
    expect(screen.queryByText(/access is off/)).toBeNull();
  });
});

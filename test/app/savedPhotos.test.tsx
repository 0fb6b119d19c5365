import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createInstallation } from '../support/backupFiles';
import { createFuelEntry, createPhoto } from '../support/factories';
import { addPhotos, getDisplayedImageContents, getFileContents } from '../support/photoFlows';
import { renderApp } from '../support/renderApp';
import { fillFields, pressButton } from '../support/userActions';

const fuelEntry = createFuelEntry();
const photos = ['receipt', 'pump'].map((id) =>
  createPhoto({ id, ownerType: 'fuel', ownerId: fuelEntry.id }),
);
const RECORDS = { fuelEntries: [fuelEntry], photos };
const FILE_CONTENTS = ['content of receipt', 'content of pump'];

/** `changeFiles` runs on the file store before the app launches. */
async function renderRecordDetail(changeFiles = () => {}) {
  const { adapters } = await createInstallation(RECORDS);
  await changeFiles(adapters.fileStore);
  await renderApp(undefined, adapters);
  await pressButton(/^Open Blue hatch/);
  await pressButton(/^Fill-up.*42,000/);
  return adapters;
}

/** Returns the native view that holds a photo's button and its image or placeholder. */
function getPhotoTile(photoNumber) {
  let ancestor = screen.getByRole('button', { name: `View photo ${photoNumber}` }).parent;
  while (ancestor.type !== 'View') ancestor = ancestor.parent;
  return ancestor;
}

describe('Record Detail', () => {
  test('displays the photos after the documents directory has moved', async () => {
    const adapters = await renderRecordDetail((fileStore) =>
      fileStore.moveRoot('file:///container-2'),
    );
    expect(getDisplayedImageContents(adapters)).toEqual(FILE_CONTENTS);
  });

  test('shows a placeholder for a missing file', async () => {
    await renderRecordDetail(({ deleteFile, getUri }) => deleteFile(getUri('photos', 'pump.jpg')));
    expect(getPhotoTile(2)).toHaveTextContent(/Missing/);
  });

  test('shows a placeholder for a file that cannot be decoded', async () => {
    await renderRecordDetail();
    act(() => screen.UNSAFE_getAllByType(Image)[0].props.onError({ error: 'Injected failure' }));
    expect(getPhotoTile(1)).toHaveTextContent(/Missing/);
  });
});

describe('the gallery', () => {
  test('opens on the pressed photo', async () => {
    await renderRecordDetail();
    await pressButton('View photo 2');
    expect(screen.getByText('2 of 2')).toBeVisible();
  });

  test('moves to the photo of a pressed thumbnail', async () => {
    await renderRecordDetail();
    await pressButton('View photo 2');
    await pressButton('Show photo 1');
    expect(screen.getByText('1 of 2')).toBeVisible();
  });

  test('explains a missing file', async () => {
    await renderRecordDetail(({ files }) => files.clear());
    await pressButton('View photo 1');
    expect(screen.getByText('This photo is not on this phone')).toBeVisible();
  });
});

describe('editing a record', () => {
  test('keeps its photos', async () => {
    const adapters = await renderRecordDetail();
    await pressButton('Edit');
    await fillFields({ Station: 'Harbor Road' });
    await pressButton('Save');
    expect(getDisplayedImageContents(adapters)).toEqual(FILE_CONTENTS);
  });

  test('deletes a removed photo on Save', async () => {
    const adapters = await renderRecordDetail();
    await pressButton('Edit');
    await pressButton('Remove photo 1');
    await pressButton('Save');
    expect(getFileContents(adapters)).toEqual(['content of pump']);
  });

  test('keeps a removed photo when the form is discarded', async () => {
    const adapters = await renderRecordDetail();
    await pressButton('Edit');
    await pressButton('Remove photo 1');
    await pressButton('Close');
    await pressButton('Discard');
    expect(getDisplayedImageContents(adapters)).toEqual(FILE_CONTENTS);
  });
});

describe('the vehicle photo', () => {
  async function addVehiclePhoto() {
    const { adapters } = await renderApp();
    await pressButton('Add your first vehicle');
    await fillFields({ Name: 'Blue hatch', Odometer: '42000' });
    await addPhotos(adapters, ['car']);
    return adapters;
  }

  test('is limited to one', async () => {
    await addVehiclePhoto();
    expect(screen.queryAllByRole('button', { name: /^Add photo/ })).toEqual([]);
  });

  test('appears on the Garage card', async () => {
    const adapters = await addVehiclePhoto();
    await pressButton('Save');
    expect(screen.getByRole('button', { name: /^Open Blue hatch/ })).toBeVisible();
    expect(getDisplayedImageContents(adapters)).toEqual(['car']);
  });
});

describe('at launch', () => {
  test.each(['photos', 'exports', 'staging', 'ImagePicker'])(
    'deletes an orphaned file in %s',
    async (directory) => {
      const { adapters } = await createInstallation(RECORDS);
      await adapters.fileStore.writeBytes(adapters.fileStore.getUri(directory, 'orphan.jpg'), [1]);
      await renderApp(undefined, adapters);
      expect(getFileContents(adapters)).toEqual(FILE_CONTENTS);
    },
  );

  test('opens the Garage when the cleanup fails', async () => {
    const { adapters } = await createInstallation(RECORDS);
    jest
      .spyOn(adapters.fileStore, 'listFileNames')
      .mockRejectedValue(new Error('Injected failure'));
    await renderApp(undefined, adapters);
    expect(screen.getByRole('button', { name: /^Open Blue hatch/ })).toBeVisible();
  });
});

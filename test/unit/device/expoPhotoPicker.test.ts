import * as ImagePicker from 'expo-image-picker';

import { expoPhotoPicker } from '@/src/device/expoPhotoPicker';

jest.mock('expo-image-picker');

const GRANTED = { granted: true, status: 'granted', canAskAgain: true, expires: 'never' };
const DENIED = { granted: false, status: 'denied', canAskAgain: false, expires: 'never' };
const IMAGE = { uri: 'file:///cache/ImagePicker/1.heic', width: 4032, height: 3024 };
const PICKED_RESULT = { canceled: false, assets: [{ ...IMAGE, type: 'image', fileSize: 900 }] };

describe.each([
  ['camera', ImagePicker.requestCameraPermissionsAsync, ImagePicker.launchCameraAsync],
  ['library', ImagePicker.requestMediaLibraryPermissionsAsync, ImagePicker.launchImageLibraryAsync],
])('pickPhotos from the %s', (source, requestPermission, launchPicker) => {
  beforeEach(() => {
    requestPermission.mockResolvedValue(GRANTED);
    launchPicker.mockReset().mockResolvedValue(PICKED_RESULT);
  });

  test('returns the picked images', async () => {
    expect(await expoPhotoPicker.pickPhotos(source, 1)).toEqual({
      status: 'picked',
      images: [IMAGE],
    });
  });

  test('reports a cancel', async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });

    expect(await expoPhotoPicker.pickPhotos(source, 1)).toEqual({ status: 'canceled' });
  });

  test('reports a denied permission without opening the picker', async () => {
    requestPermission.mockResolvedValue(DENIED);

    expect(await expoPhotoPicker.pickPhotos(source, 1)).toEqual({ status: 'denied' });
    expect(launchPicker).not.toHaveBeenCalled();
  });

  test('rejects when the picker fails', async () => {
    launchPicker.mockRejectedValue(new Error('Failed to write a file'));

    await expect(expoPhotoPicker.pickPhotos(source, 1)).rejects.toThrow('Failed to write a file');
  });
});

test('the library selection is limited to maxCount', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(GRANTED);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);

  await expoPhotoPicker.pickPhotos('library', 3);

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
  );
});

test('a maxCount of 0 is rejected', async () => {
  await expect(expoPhotoPicker.pickPhotos('library', 0)).rejects.toThrow('maxCount=0');
});

test('denied storage access for the camera on Android 9 is reported as a denial', async () => {
  const error = Object.assign(new Error('User rejected permissions'), {
    code: 'ERR_USER_REJECTED_PERMISSIONS',
  });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
  ImagePicker.launchCameraAsync.mockRejectedValue(error);

  expect(await expoPhotoPicker.pickPhotos('camera', 1)).toEqual({ status: 'denied' });
});

describe('getPendingPhotos', () => {
  test('returns the images of a pending result', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(PICKED_RESULT);

    expect(await expoPhotoPicker.getPendingPhotos()).toEqual([IMAGE]);
  });

  test.each([null, { canceled: true, assets: null }])(
    'returns no images for %j',
    async (result) => {
      ImagePicker.getPendingResultAsync.mockResolvedValue(result);

      expect(await expoPhotoPicker.getPendingPhotos()).toEqual([]);
    },
  );

  test('rejects with the code of an error result', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_PICK', message: 'Failed' });

    await expect(expoPhotoPicker.getPendingPhotos()).rejects.toThrow('code=ERR_PICK');
  });
});

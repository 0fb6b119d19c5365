import * as ImagePicker from 'expo-image-picker';

import type { ImageFile, PhotoPicker, PhotoSource } from './DeviceAdapters';

/** Limited access to the library is reported as granted. */
async function requestPermission(source: PhotoSource): Promise<boolean> {
  const response =
    source === 'camera'
      ? await ImagePicker.requestCameraPermissionsAsync()
      : await ImagePicker.requestMediaLibraryPermissionsAsync();
  return response.granted;
}

function launchPicker(
  source: PhotoSource,
  maxCount: number,
): Promise<ImagePicker.ImagePickerResult> {
  if (source === 'camera') return ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
}

/** On Android 7 to 9, the camera also requests storage access and rejects when it is denied. */
function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

function getImageFiles(result: ImagePicker.ImagePickerResult): ImageFile[] {
  return (result.assets ?? []).map(({ uri, width, height }) => ({ uri, width, height }));
}

export const expoPhotoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    // expo-image-picker reads a selectionLimit of 0 as unlimited.
    if (maxCount < 1) throw new RangeError(`maxCount must be at least 1: maxCount=${maxCount}`);
    if (!(await requestPermission(source))) return { status: 'denied' };
    try {
      const result = await launchPicker(source, maxCount);
      if (result.canceled) return { status: 'canceled' };
      return { status: 'picked', images: getImageFiles(result) };
    } catch (error) {
      if (isPermissionError(error)) return { status: 'denied' };
      throw error;
    }
  },

  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    if (!result) return [];
    if ('code' in result) {
      throw new Error(`Image picker failed: code=${result.code}, message=${result.message}`);
    }
    return getImageFiles(result);
  },
};

import type { DocumentPicker, ImageFile, PhotoPicker } from '@/src/device/DeviceAdapters';

import { writeCacheFile } from './browserFileStore';

/** Resolves with an empty array on cancel. */
function openFileChooser(options: { accept: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function cacheImageFile(file: File): Promise<ImageFile> {
  const { width, height } = await createImageBitmap(file);
  return { uri: await writeCacheFile(file), width, height };
}

/** The camera and the library both open the file chooser. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    const multiple = source === 'library' && maxCount > 1;
    const files = await openFileChooser({ accept: 'image/*', multiple });
    if (files.length === 0) return { status: 'canceled' };
    return { status: 'picked', images: await Promise.all(files.map(cacheImageFile)) };
  },
  getPendingPhotos: async () => [],
};

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const [file] = await openFileChooser({ accept: '', multiple: false });
    return file ? { uri: await writeCacheFile(file), name: file.name } : null;
  },
};

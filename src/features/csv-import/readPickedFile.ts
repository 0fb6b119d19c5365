import type { FileStore } from '@/src/device/DeviceAdapters';
import { openByteSource } from '@/src/lib/byteSource';
import { logError } from '@/src/lib/logError';

import { readCsvFiles } from './pipeline/readCsvFiles';
import { type ImportDocument, recognizeFiles } from './pipeline/recognizeFiles';

/** Reads the picker's cached copy at `uri` and deletes it. Throws a UserFacingError to refuse it. */
export async function readPickedFile(fileStore: FileStore, uri: string): Promise<ImportDocument> {
  try {
    return recognizeFiles(await readCsvFiles(await openByteSource(fileStore, uri)));
  } finally {
    await fileStore.deleteFile(uri).catch((error: unknown) => logError('deleteFile', error));
  }
}

import type { FileStore } from '@/src/device/DeviceAdapters';

import { logError } from './logError';

/** Never rejects: a file that stays behind is removed as an orphan at the next launch. */
export async function deleteUnreferencedFiles(
  fileStore: FileStore,
  uris: readonly string[],
): Promise<void> {
  for (const uri of uris) {
    try {
      await fileStore.deleteFile(uri);
    } catch (error) {
      logError(`deleteFile(uri=${uri})`, error);
    }
  }
}

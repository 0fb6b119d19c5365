import type { Repository } from '@/src/database/Repository';
import { type FileStore, STORAGE_DIRECTORIES } from '@/src/device/DeviceAdapters';

/** Commits the delete, then removes the files. After a failure, a retry or the next launch does. */
export async function deleteAllData(repository: Repository, fileStore: FileStore): Promise<void> {
  await repository.deleteAllData();
  for (const directory of STORAGE_DIRECTORIES) {
    for (const fileName of await fileStore.listFileNames(directory)) {
      await fileStore.deleteFile(fileStore.getUri(directory, fileName));
    }
  }
}

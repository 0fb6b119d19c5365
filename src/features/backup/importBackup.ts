import type { Repository } from '@/src/database/Repository';
import type { DeviceAdapters } from '@/src/device/DeviceAdapters';
import { deleteUnreferencedFiles } from '@/src/lib/deleteUnreferencedFiles';
import { logError } from '@/src/lib/logError';
import { type ProgressCallback, yieldToEventLoop } from '@/src/lib/progress';

import { dismissBackupPrompt, markBackedUp } from './backupStatus';
import { applyRestorePlan, hasChanges, planRestore, type RestorePlan } from './restoreBackup';

type ImportCallbacks = {
  onProgress: ProgressCallback;
  confirmPlan(plan: RestorePlan): Promise<boolean>;
};

/** A garage that was just restored to an empty phone needs no new backup yet. */
async function updateBackupStatus(repository: Repository, plan: RestorePlan): Promise<void> {
  if (!plan.isGarageEmpty) return;
  const lacksAllPhotos = plan.missingPhotoCount > 0 && plan.photoFiles.length === 0;
  if (lacksAllPhotos) await dismissBackupPrompt(repository);
  else await markBackedUp(repository, plan.backup.exportedAt);
}

/**
 * Validates, confirms and imports the picked copy at `pickedUri`, then deletes that copy. Throws a
 * UserFacingError for an invalid file. Whenever it throws, the stored data is unchanged.
 */
export async function importBackup(
  repository: Repository,
  { fileStore, generateId }: Pick<DeviceAdapters, 'fileStore' | 'generateId'>,
  pickedUri: string,
  { onProgress, confirmPlan }: ImportCallbacks,
): Promise<'imported' | 'declined' | 'unchanged'> {
  // `staging` is cleared at launch, so the copy does not outlive an interrupted import.
  const stagingUri = fileStore.getUri('staging', generateId());
  try {
    await fileStore.moveFile(pickedUri, stagingUri);
    onProgress(0);
    await yieldToEventLoop();
    const plan = await planRestore(repository, fileStore, stagingUri);
    // Throws if the import was canceled during validation.
    onProgress(0);
    if (!hasChanges(plan)) return 'unchanged';
    if (!(await confirmPlan(plan))) return 'declined';

    await applyRestorePlan(repository, fileStore, plan, onProgress);
    // The import has committed, so a later failure must not be reported as its failure.
    await updateBackupStatus(repository, plan).catch((error: unknown) =>
      logError('updateBackupStatus', error),
    );
    return 'imported';
  } finally {
    await deleteUnreferencedFiles(fileStore, [pickedUri, stagingUri]);
  }
}

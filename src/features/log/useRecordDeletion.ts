import type { DeletedRecord } from '@/src/database/queries/entryQueries';
import type { LogRecord } from '@/src/domain/logRecords';
import type { VehicleLog } from '@/src/domain/vehicleLog';
import { deletePhotoFiles } from '@/src/features/photos/photoFiles';
import { useDialogs } from '@/src/hooks/useDialogs';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { logError } from '@/src/lib/logError';
import { DELETE_FAILURE_MESSAGE } from '@/src/lib/runWithErrorToast';
import { showSuccessToast, showUndoToast } from '@/src/lib/toasts';
import { useRootNavigation } from '@/src/navigation/routes';
import { useAdapters, useRepository } from '@/src/providers/ServicesProvider';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

import { getRecordAppearance } from './recordAppearance';

const RETRY_UNDO_QUESTION = {
  title: 'Could not undo',
  message: 'The record is still deleted.',
  confirmLabel: 'Try again',
  cancelLabel: 'Leave deleted',
};

function describeConsequences(
  { kind, entry }: LogRecord,
  { getPhotos, reminders }: VehicleLog,
): string {
  const reminderSentences = reminders
    .filter((reminder) => kind === 'service' && reminder.linkedServiceId === entry.id)
    .map((reminder) => `The “${reminder.title}” reminder stays as it is.`);
  const removalSentence =
    getPhotos(kind, entry.id).length > 0
      ? 'It will be removed from your log, with its photos.'
      : 'It will be removed from your log.';
  return [removalSentence, ...reminderSentences].join(' ');
}

/** Returns a function that confirms, deletes `record`, leaves the screen and offers Undo. */
export function useRecordDeletion(record: LogRecord): () => Promise<void> {
  const navigation = useRootNavigation();
  const repository = useRepository();
  const { fileStore } = useAdapters();
  const vehicleLog = useVehicleLog();
  const { requestConfirmation } = useDialogs();
  const { runAction } = useExclusiveAction();
  const { kindLabel } = getRecordAppearance(record, vehicleLog.vehicle);

  /** The record exists only in memory at this point, so a failed write offers another attempt. */
  async function restoreRecord(deletedRecord: DeletedRecord): Promise<boolean> {
    try {
      await repository.restoreRecord(deletedRecord);
    } catch (error) {
      logError('restoreRecord', error);
      return (await requestConfirmation(RETRY_UNDO_QUESTION)) && restoreRecord(deletedRecord);
    }
    showSuccessToast(`${kindLabel} restored`);
    return true;
  }

  async function deleteRecord(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${kindLabel.toLowerCase()}?`,
      message: describeConsequences(record, vehicleLog),
      confirmLabel: 'Delete',
      confirmStyle: 'destructive',
    });
    if (!isConfirmed) return;

    const deletedRecord = await repository.deleteRecord(record);
    navigation.goBack();
    const isUndoRequested = await showUndoToast(`${kindLabel} deleted`);
    if (isUndoRequested && (await restoreRecord(deletedRecord))) return;
    await deletePhotoFiles(
      fileStore,
      deletedRecord.photos.map((photo) => photo.id),
    );
  }

  return () => runAction(deleteRecord, DELETE_FAILURE_MESSAGE);
}

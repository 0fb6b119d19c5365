import { useState } from 'react';

import type { SaveRecordOptions } from '@/src/database/queries/entryQueries';
import type { RecordIdentity } from '@/src/domain/entities';
import type { LogRecord } from '@/src/domain/logRecords';
import { deletePhotoFiles } from '@/src/features/photos/photoFiles';
import { describeNewlyDueReminders } from '@/src/features/reminders/reminderText';
import { playSaveHaptic } from '@/src/lib/haptics';
import { showSuccessToast } from '@/src/lib/toasts';
import { useRootNavigation } from '@/src/navigation/routes';
import { useAdapters, useRepository } from '@/src/providers/ServicesProvider';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

import { getRecordAppearance } from './recordAppearance';
import { useOdometerConfirmation } from './useOdometerConfirmation';

type Options = {
  /** The entry being edited. */
  storedEntry: RecordIdentity | undefined;
  /** Where a save leads: to the Log, or back to the screen that opened the form. */
  destination: 'log' | 'back';
  focusOdometer(): void;
  finishForm(): void;
};

type RecordSaver = {
  /** Stable while the form is open, so that a repeated save cannot add a second entry. */
  identity: RecordIdentity & { vehicleId: string };
  saveRecord(
    record: LogRecord,
    options?: SaveRecordOptions & { toastSuffix?: string },
  ): Promise<void>;
};

/** The steps that every entry form takes after validation. */
export function useRecordSaver({
  storedEntry,
  destination,
  focusOdometer,
  finishForm,
}: Options): RecordSaver {
  const navigation = useRootNavigation();
  const repository = useRepository();
  const { fileStore } = useAdapters();
  const { vehicle } = useVehicleLog();
  const confirmOdometer = useOdometerConfirmation();
  const [{ id, createdAt }] = useState(() => storedEntry ?? repository.createIdentity());

  const saveRecord: RecordSaver['saveRecord'] = async (record, options) => {
    if (!(await confirmOdometer(record.entry))) return focusOdometer();
    const { removedPhotoIds, newlyDueReminders } = await repository.saveRecord(record, options);

    const message = `${getRecordAppearance(record, vehicle).kindLabel} saved`;
    showSuccessToast(
      options?.toastSuffix ? `${message} · ${options.toastSuffix}` : message,
      describeNewlyDueReminders(newlyDueReminders),
    );
    playSaveHaptic();
    finishForm();
    if (destination === 'back') navigation.goBack();
    else navigation.popTo('VehicleHome', { screen: 'Log', params: { savedEntryId: id } });
    await deletePhotoFiles(fileStore, removedPhotoIds);
  };

  return { identity: { id, createdAt, vehicleId: vehicle.id }, saveRecord };
}

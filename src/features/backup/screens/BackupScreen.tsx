import type { ReactElement } from 'react';

import { Button } from '@/src/components/common/Button';
import { CancelableProgress } from '@/src/components/common/CancelableProgress';
import { EmptyState } from '@/src/components/common/EmptyState';
import { FormLayout } from '@/src/components/common/form/FormLayout';
import { type Step, StepList } from '@/src/components/common/StepList';
import { GarageRecordsBoundary } from '@/src/features/export/components/GarageRecordsBoundary';
import { EXPORT_FAILED_MESSAGE, shareExportFile } from '@/src/features/export/shareExportFile';
import { useCancelableAction } from '@/src/hooks/useCancelableAction';
import { useDialogs } from '@/src/hooks/useDialogs';
import { useFormatter } from '@/src/hooks/useFormatter';
import type { Formatter } from '@/src/lib/formatter';
import type { ProgressCallback } from '@/src/lib/progress';
import { showSuccessToast } from '@/src/lib/toasts';
import { useAdapters, useRepository } from '@/src/providers/ServicesProvider';
import { useToday } from '@/src/providers/TodayProvider';

import { countRecords, ENTRY_LIST_NAMES } from '../backupFormat';
import { type BackupStatus, markBackedUp } from '../backupStatus';
import { CountRow } from '../components/CountRow';
import { createBackup, writeBackupArchive } from '../createBackup';
import { useBackupStatus } from '../useBackupStatus';

const TITLE = 'Back up with photos';

const STEPS: Step[] = [
  {
    icon: 'archive-outline',
    title: 'Everything goes in one file',
    description: 'Vehicles, records, reminders, photos and settings.',
  },
  {
    icon: 'share-outline',
    title: 'Keep it off this phone',
    description: 'Save it to your cloud drive or send it to a computer.',
  },
  {
    icon: 'phone-portrait-outline',
    title: 'Restore it on any phone',
    description: 'Open Settings there and choose Import a backup.',
  },
];

function describeStatus(status: BackupStatus, formatter: Formatter): string {
  if (status.lastBackupDate === null)
    return 'Without a backup, your records are only on this phone.';
  if (status.newEntryCount === 0) return 'No records added since then.';
  return `${formatter.formatCount(status.newEntryCount, 'record')} added since then.`;
}

export function BackupScreen(): ReactElement {
  const adapters = useAdapters();
  const repository = useRepository();
  const formatter = useFormatter();
  const today = useToday();
  const status = useBackupStatus();
  const { requestConfirmation } = useDialogs();
  const { isRunning, progress, runAction, cancelAction } = useCancelableAction();
  const isUpToDate = status?.lastBackupDate !== null && status?.newEntryCount === 0;

  /** The share sheet cannot report a cancel, so only the user knows whether the file was saved. */
  function confirmSaved(missingPhotoCount: number): Promise<boolean> {
    const missingPhotoNote =
      missingPhotoCount > 0
        ? `\n\n${formatter.formatCount(missingPhotoCount, 'missing photo')} could not be included.`
        : '';
    return requestConfirmation({
      title: 'Did you save the backup?',
      message: `It counts once the file is stored somewhere safe.${missingPhotoNote}`,
      confirmLabel: 'Yes, saved',
      cancelLabel: 'Not yet',
    });
  }

  async function shareBackup(onProgress: ProgressCallback): Promise<void> {
    onProgress(0);
    const backup = await createBackup(repository, adapters.getCurrentTime());
    const missingPhotoCount = await shareExportFile(adapters, {
      nameParts: ['backup', today],
      extension: 'zip',
      writeFile: (uri) => writeBackupArchive(adapters.fileStore, uri, backup, onProgress),
    });
    if (!(await confirmSaved(missingPhotoCount))) return;
    await markBackedUp(repository, backup.exportedAt);
    showSuccessToast('Backup saved');
  }

  const footer =
    progress !== null && progress < 1 ? (
      <CancelableProgress label="Backing up" progress={progress} onCancel={cancelAction} />
    ) : (
      <Button
        label="Back up now"
        isBusy={isRunning}
        onPress={() => runAction(shareBackup, EXPORT_FAILED_MESSAGE)}
        className="flex-1"
      />
    );

  return (
    <GarageRecordsBoundary screenTitle={TITLE} emptyTitle="Nothing to back up yet">
      {(records) => (
        <FormLayout title={TITLE} footer={footer}>
          {status && (
            <EmptyState
              icon={isUpToDate ? 'shield-checkmark-outline' : 'shield-outline'}
              tone={isUpToDate ? 'success' : 'primary'}
              title={status.label}
              message={describeStatus(status, formatter)}
            >
              <CountRow
                countsByLabel={{
                  Vehicles: records.vehicles.length,
                  Records: countRecords(records, ENTRY_LIST_NAMES),
                  Photos: records.photos.length,
                }}
              />
            </EmptyState>
          )}
          {status && <StepList steps={STEPS} />}
        </FormLayout>
      )}
    </GarageRecordsBoundary>
  );
}

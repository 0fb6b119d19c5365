import { type ReactElement, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/src/components/common/Button';
import { CancelableProgress } from '@/src/components/common/CancelableProgress';
import { EmptyState } from '@/src/components/common/EmptyState';
import { FormLayout } from '@/src/components/common/form/FormLayout';
import { type Step, StepList } from '@/src/components/common/StepList';
import { useCancelableAction } from '@/src/hooks/useCancelableAction';
import { playSaveHaptic } from '@/src/lib/haptics';
import type { ProgressCallback } from '@/src/lib/progress';
import { showSuccessToast } from '@/src/lib/toasts';
import { UserFacingError } from '@/src/lib/UserFacingError';
import type { RootScreenProps } from '@/src/navigation/routes';
import { useOpenDialog } from '@/src/providers/DialogProvider';
import { useAdapters, useRepository } from '@/src/providers/ServicesProvider';

import { ImportConfirmationDialog } from '../components/ImportConfirmationDialog';
import { importBackup } from '../importBackup';
import type { RestorePlan } from '../restoreBackup';

const REJECTION_TITLE = 'File is not a valid backup';

const STEPS: Step[] = [
  {
    icon: 'search-outline',
    title: 'The file is checked first',
    description: 'You see what will be added or replaced before anything changes.',
  },
  {
    icon: 'git-merge-outline',
    title: 'Your other records stay',
    description: 'The backup is merged with what is on this phone, without duplicates.',
  },
];

export function BackupImportScreen({ navigation }: RootScreenProps<'BackupImport'>): ReactElement {
  const adapters = useAdapters();
  const repository = useRepository();
  const openDialog = useOpenDialog();
  const { isRunning, progress, runAction, cancelAction } = useCancelableAction();
  const [rejectionCause, setRejectionCause] = useState<string | null>(null);

  async function confirmPlan(plan: RestorePlan): Promise<boolean> {
    const isConfirmed = await openDialog<boolean>((closeDialog) => (
      <ImportConfirmationDialog plan={plan} onClose={closeDialog} />
    ));
    return isConfirmed === true;
  }

  function showRejection(error: unknown): void {
    if (!(error instanceof UserFacingError)) throw error;
    setRejectionCause(error.message);
    AccessibilityInfo.announceForAccessibility(`${REJECTION_TITLE}. ${error.message}`);
  }

  async function pickAndImport(onProgress: ProgressCallback): Promise<void> {
    const document = await adapters.documentPicker.pickDocument();
    if (!document) return;
    setRejectionCause(null);
    const result = await importBackup(repository, adapters, document.uri, {
      onProgress,
      confirmPlan,
    }).catch(showRejection);

    if (result === 'unchanged') {
      showSuccessToast('Nothing new to import', 'These records are already on this phone.');
    }
    if (result === 'imported') {
      playSaveHaptic();
      if (navigation.isFocused()) navigation.popTo('Garage');
      showSuccessToast('Backup imported');
    }
  }

  const footer =
    progress === null ? (
      <Button
        label={rejectionCause === null ? 'Choose a file' : 'Choose another file'}
        isBusy={isRunning}
        onPress={() => runAction(pickAndImport, 'Could not import, try again')}
        className="flex-1"
      />
    ) : (
      <CancelableProgress
        label={progress === 0 ? 'Checking the file' : 'Importing'}
        progress={progress}
        onCancel={cancelAction}
      />
    );

  return (
    <FormLayout title="Import a backup" footer={footer}>
      {rejectionCause === null ? (
        <EmptyState
          icon="refresh-outline"
          title="Bring your records back"
          message="Choose a ZIP backup or a JSON file that you made with Brimlog."
        />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={REJECTION_TITLE}
          message={rejectionCause}
        >
          <Button
            label="Import a CSV file instead"
            variant="text"
            isCompact
            onPress={() => navigation.replace('CsvImport')}
          />
        </EmptyState>
      )}
      <StepList steps={STEPS} />
    </FormLayout>
  );
}

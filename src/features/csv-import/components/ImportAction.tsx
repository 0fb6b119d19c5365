import { type ReactElement, useState } from 'react';

import { Button } from '@/src/components/common/Button';
import { CancelableProgress } from '@/src/components/common/CancelableProgress';
import { useCancelableAction } from '@/src/hooks/useCancelableAction';
import { useFormatter } from '@/src/hooks/useFormatter';
import { playSaveHaptic } from '@/src/lib/haptics';
import { type ProgressCallback, yieldToEventLoop } from '@/src/lib/progress';
import { showSuccessToast } from '@/src/lib/toasts';
import { useRootNavigation } from '@/src/navigation/routes';
import { useRepository } from '@/src/providers/ServicesProvider';

import { commitImport } from '../pipeline/commitImport';
import type { ImportPlan } from '../pipeline/planImport';

type Props = { plan: ImportPlan; recordCount: number; questionCount: number };

/** The preview's footer: the Import button, and the progress while it writes. */
export function ImportAction({ plan, recordCount, questionCount }: Props): ReactElement {
  const navigation = useRootNavigation();
  const repository = useRepository();
  const formatter = useFormatter();
  const { progress, runAction, cancelAction } = useCancelableAction();
  // The plan is stale after the commit, and the screen still takes taps while it closes.
  const [isCommitted, setIsCommitted] = useState(false);

  const newVehicleCount = plan.vehicles.filter(({ isNewVehicle }) => isNewVehicle).length;
  const additions =
    recordCount > 0
      ? formatter.formatCount(recordCount, 'record')
      : formatter.formatCount(newVehicleCount, 'vehicle');

  function getBlockedLabel(): string | null {
    if (questionCount > 0) {
      return `Answer ${formatter.formatCount(questionCount, 'question')} first`;
    }
    return recordCount + newVehicleCount === 0 ? 'Nothing new to import' : null;
  }

  async function importPlan(onProgress: ProgressCallback): Promise<void> {
    onProgress(0);
    await yieldToEventLoop();
    await commitImport(repository, plan.vehicles, (writtenCount, totalCount) =>
      onProgress(writtenCount / totalCount),
    );
    setIsCommitted(true);
    playSaveHaptic();
    navigation.popTo('Garage');
    showSuccessToast(`${additions} imported`);
  }

  if (progress !== null) {
    return <CancelableProgress label="Importing" progress={progress} onCancel={cancelAction} />;
  }
  const blockedLabel = getBlockedLabel();
  return (
    <Button
      label={blockedLabel ?? `Import ${additions}`}
      isDisabled={blockedLabel !== null || isCommitted}
      onPress={() => runAction(importPlan, 'Could not import, try again')}
      className="flex-1"
    />
  );
}

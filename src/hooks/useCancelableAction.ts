import { useEffect, useRef, useState } from 'react';

import type { ProgressCallback } from '@/src/lib/progress';

import { useExclusiveAction } from './useExclusiveAction';

type CancelableAction = {
  isRunning: boolean;
  /** The last reported fraction. Null while idle and before the first report. */
  progress: number | null;
  /** A failure shows `failureMessage`. A cancellation shows nothing. */
  runAction(
    operation: (onProgress: ProgressCallback) => Promise<void>,
    failureMessage: string,
  ): Promise<void>;
  /** Makes the operation's next `onProgress` call throw. Unmounting does the same. */
  cancelAction(): void;
};

class CancellationError extends Error {}

export function useCancelableAction(): CancelableAction {
  const exclusiveAction = useExclusiveAction();
  const [progress, setProgress] = useState<number | null>(null);
  const isCanceledRef = useRef(false);

  useEffect(
    () => () => {
      isCanceledRef.current = true;
    },
    [],
  );

  function cancelAction(): void {
    isCanceledRef.current = true;
  }

  function reportProgress(fraction: number): void {
    if (isCanceledRef.current) throw new CancellationError(`Canceled: fraction=${fraction}`);
    setProgress(fraction);
  }

  const runAction: CancelableAction['runAction'] = (operation, failureMessage) =>
    exclusiveAction.runAction(() => {
      isCanceledRef.current = false;
      return operation(reportProgress)
        .catch((error: unknown) => {
          if (!(error instanceof CancellationError)) throw error;
        })
        .finally(() => setProgress(null));
    }, failureMessage);

  return { isRunning: exclusiveAction.isRunning, progress, runAction, cancelAction };
}

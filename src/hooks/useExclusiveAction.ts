import { useRef, useState } from 'react';

import { runWithErrorToast } from '@/src/lib/runWithErrorToast';

type ExclusiveAction = {
  isRunning: boolean;
  /** Ignored while an earlier call is running. A failure shows a toast and never rejects. */
  runAction(operation: () => Promise<unknown>, failureMessage?: string): Promise<void>;
};

/** Runs a button's asynchronous work once, also on a double tap. */
export function useExclusiveAction(): ExclusiveAction {
  const [isRunning, setIsRunning] = useState(false);
  // The second tap can arrive before the state update has rendered.
  const isRunningRef = useRef(false);

  const runAction: ExclusiveAction['runAction'] = async (operation, failureMessage) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    await runWithErrorToast(operation, failureMessage);
    isRunningRef.current = false;
    setIsRunning(false);
  };

  return { isRunning, runAction };
}

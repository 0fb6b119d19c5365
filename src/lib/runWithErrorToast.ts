import { logError } from './logError';
import { showErrorToast } from './toasts';
import { UserFacingError } from './UserFacingError';

export const DELETE_FAILURE_MESSAGE = 'Could not delete, try again';

/** Runs `operation`. When it throws, logs the cause and shows `failureMessage`. */
export async function runWithErrorToast(
  operation: () => Promise<unknown>,
  failureMessage = 'Could not save, try again',
): Promise<void> {
  try {
    await operation();
  } catch (error) {
    logError('User action', error);
    showErrorToast(failureMessage, error instanceof UserFacingError ? error.message : undefined);
  }
}

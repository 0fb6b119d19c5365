import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';

const ERROR_DURATION_MS = 5000;
export const UNDO_DURATION_MS = 8000;

/** Also ends a pending Undo. */
export function dismissToast(): void {
  Toast.hide();
}

function presentToast(message: string, options: ToastShowParams): void {
  // The library skips `onHide` of a toast that is replaced, and a pending Undo depends on it.
  dismissToast();
  Toast.show({ text1: message, ...options });
  AccessibilityInfo.announceForAccessibility(
    options.text2 ? `${message}. ${options.text2}` : message,
  );
}

export function showSuccessToast(message: string, detail?: string): void {
  presentToast(message, { type: 'success', text2: detail });
}

/** Appears at the top, where the keyboard of a form that stays open cannot cover it. */
export function showErrorToast(message: string, detail?: string): void {
  presentToast(message, {
    type: 'error',
    text2: detail,
    position: 'top',
    visibilityTime: ERROR_DURATION_MS,
  });
}

/** Resolves to true when Undo is pressed, and to false when the toast expires or is replaced. */
export function showUndoToast(message: string): Promise<boolean> {
  return new Promise((resolve) => {
    presentToast(message, {
      type: 'undo',
      visibilityTime: UNDO_DURATION_MS,
      onPress: () => resolve(true),
      onHide: () => resolve(false),
    });
  });
}

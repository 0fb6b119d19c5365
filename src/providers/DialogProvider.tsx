import { createContext, type ReactElement, type ReactNode, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { DialogOverlay } from '@/src/components/common/dialog/DialogOverlay';
import { useRequiredContext } from '@/src/hooks/useRequiredContext';

type Props = { children: ReactNode };
type ActiveDialog = { key: number; content: ReactNode; onDismiss(): void };

/** Resolves with the argument of `closeDialog`, or with null when the dialog is dismissed. */
type OpenDialog = <Result>(
  renderContent: (closeDialog: (result: Result | null) => void) => ReactNode,
) => Promise<Result | null>;

const DialogContext = createContext<OpenDialog | null>(null);

/**
 * Shows one dialog at a time as a view above the navigator. React Native's Modal is avoided: it
 * covers toasts, and iOS stops taking touches when navigation starts while one is closing.
 */
export function DialogProvider({ children }: Props): ReactElement {
  const [dialog, setDialog] = useState<ActiveDialog | null>(null);
  const latestDialogRef = useRef<ActiveDialog | null>(null);

  const openDialog: OpenDialog = (renderContent) =>
    new Promise((resolve) => {
      const closeDialog: typeof resolve = (result) => {
        setDialog(null);
        resolve(result);
      };
      Keyboard.dismiss();
      // Settles the promise of a dialog that is still open, so that its caller does not hang.
      latestDialogRef.current?.onDismiss();
      latestDialogRef.current = {
        key: (latestDialogRef.current?.key ?? 0) + 1,
        content: renderContent(closeDialog),
        onDismiss: () => closeDialog(null),
      };
      setDialog(latestDialogRef.current);
    });

  return (
    <DialogContext value={openDialog}>
      <View className="flex-1" aria-hidden={dialog !== null} collapsable={false}>
        {children}
      </View>
      {dialog && (
        <DialogOverlay key={dialog.key} onDismiss={dialog.onDismiss}>
          {dialog.content}
        </DialogOverlay>
      )}
    </DialogContext>
  );
}

export function useOpenDialog(): OpenDialog {
  return useRequiredContext(DialogContext, 'DialogProvider');
}

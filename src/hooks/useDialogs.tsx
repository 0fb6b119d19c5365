import { ChoiceDialog, type ChoiceOptions } from '@/src/components/common/dialog/ChoiceDialog';
import {
  QuestionDialog,
  type QuestionOptions,
} from '@/src/components/common/dialog/QuestionDialog';
import { TextDialog, type TextOptions } from '@/src/components/common/dialog/TextDialog';
import { normalizeText } from '@/src/lib/normalizeText';
import { useOpenDialog } from '@/src/providers/DialogProvider';

type TypedConfirmationOptions = QuestionOptions & { expectedText: string };

type Dialogs = {
  requestConfirmation(options: QuestionOptions): Promise<boolean>;
  /** Confirms only when `expectedText` is typed, compared trimmed and through `normalizeText`. */
  requestTypedConfirmation(options: TypedConfirmationOptions): Promise<boolean>;
  requestChoice<Value>(options: ChoiceOptions<Value>): Promise<Value | null>;
  requestText(options: TextOptions): Promise<string | null>;
};

export function useDialogs(): Dialogs {
  const openDialog = useOpenDialog();

  function requestText(options: TextOptions): Promise<string | null> {
    return openDialog((closeDialog) => <TextDialog {...options} onClose={closeDialog} />);
  }

  function requestChoice<Value>(options: ChoiceOptions<Value>): Promise<Value | null> {
    return openDialog((closeDialog) => <ChoiceDialog {...options} onClose={closeDialog} />);
  }

  async function requestConfirmation(options: QuestionOptions): Promise<boolean> {
    const isConfirmed = await openDialog<boolean>((closeDialog) => (
      <QuestionDialog {...options} onClose={closeDialog} />
    ));
    return isConfirmed === true;
  }

  async function requestTypedConfirmation(options: TypedConfirmationOptions): Promise<boolean> {
    const text = await requestText({
      ...options,
      fieldLabel: `Type “${options.expectedText}” to confirm`,
      isValid: (value) =>
        normalizeText(value.trim()) === normalizeText(options.expectedText.trim()),
    });
    return text !== null;
  }

  return { requestConfirmation, requestTypedConfirmation, requestChoice, requestText };
}

import { ChoiceDialog, type ChoiceOptions } from '@/src/components/common/dialog/ChoiceDialog';
import {
  QuestionDialog,
  type QuestionOptions,
} from '@/src/components/common/dialog/QuestionDialog';
import { TextDialog, type TextOptions } from '@/src/components/common/dialog/TextDialog';
import { useOpenDialog } from '@/src/providers/DialogProvider';

type TypedConfirmationOptions = QuestionOptions & { expectedText: string };

type Dialogs = {
  requestConfirmation(options: QuestionOptions): Promise<boolean>;
  /** Confirms only when `expectedText` is typed, compared trimmed and case-insensitively. */
  requestTypedConfirmation(options: TypedConfirmationOptions): Promise<boolean>;
  requestChoice<Value>(options: ChoiceOptions<Value>): Promise<Value | null>;
  requestText(options: TextOptions): Promise<string | null>;
};

/** iOS types a curly apostrophe by default, and an imported name may have a straight one. */
function normalizeTypedText(text: string): string {
  return text.trim().toLowerCase().replaceAll('’', "'");
}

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
      isValid: (value) => normalizeTypedText(value) === normalizeTypedText(options.expectedText),
    });
    return text !== null;
  }

  return { requestConfirmation, requestTypedConfirmation, requestChoice, requestText };
}

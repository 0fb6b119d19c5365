import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import { useDialogs } from './useDialogs';
import { useExclusiveAction } from './useExclusiveAction';

type GuardedForm<Values extends FieldValues, Output> = {
  form: UseFormReturn<Values, unknown, Output>;
  isSubmitting: boolean;
  /** Validates, then runs `saveOutput`. A failure shows a toast and keeps the input. */
  submitForm(saveOutput: (output: Output) => Promise<void>): Promise<void>;
  /** Call after the write and before navigating: it lifts the guard and blocks further submits. */
  finishForm(): void;
};

const DISCARD_QUESTION = {
  title: 'Discard changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  confirmStyle: 'destructive',
} as const;

/** A form that asks before discarding changes and that saves once on a double tap. */
export function useGuardedForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<Values>,
  hasChangesOutsideFields = false,
): GuardedForm<Values, Output> {
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const { isRunning, runAction } = useExclusiveAction();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { isDirty } = useFormState({ control: form.control });
  // A ref, because the navigation after a save starts before the next render.
  const isFinishedRef = useRef(false);

  usePreventRemove(isDirty || hasChangesOutsideFields, async ({ data }) => {
    if (isFinishedRef.current || (await requestConfirmation(DISCARD_QUESTION))) {
      navigation.dispatch(data.action);
    }
  });

  async function submitForm(saveOutput: (output: Output) => Promise<void>): Promise<void> {
    if (!isFinishedRef.current) await runAction(form.handleSubmit(saveOutput));
  }

  function finishForm(): void {
    isFinishedRef.current = true;
    Keyboard.dismiss();
  }

  return { form, isSubmitting: isRunning, submitForm, finishForm };
}

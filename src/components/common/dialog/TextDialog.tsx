import { type ReactElement, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { MAX_FONT_SCALE } from '@/src/constants/layout';

import { AppText } from '../AppText';
import { QuestionDialog, type QuestionOptions } from './QuestionDialog';

export type TextOptions = QuestionOptions &
  Pick<TextInputProps, 'inputMode' | 'maxLength'> & {
    fieldLabel: string;
    initialText?: string;
    /** The confirm button is disabled while this returns false. */
    isValid?(text: string): boolean;
  };

type Props = TextOptions & { onClose(text: string | null): void };

export function TextDialog({
  fieldLabel,
  initialText = '',
  isValid,
  inputMode,
  maxLength,
  onClose,
  ...questionOptions
}: Props): ReactElement {
  const [text, setText] = useState(initialText);
  return (
    <QuestionDialog
      {...questionOptions}
      isConfirmDisabled={isValid && !isValid(text)}
      onClose={(isConfirmed) => onClose(isConfirmed ? text : null)}
    >
      <View className="gap-1.5 px-5 pb-5">
        <AppText variant="label" weight="medium">
          {fieldLabel}
        </AppText>
        <TextInput
          aria-label={fieldLabel}
          value={text}
          onChangeText={setText}
          inputMode={inputMode}
          maxLength={maxLength}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          className="min-h-12 rounded-lg border border-primary px-3 font-semibold text-[16px] text-text"
        />
      </View>
    </QuestionDialog>
  );
}

import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, TextInput, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { MAX_FONT_SCALE } from '@/src/constants/layout';
import { useThemeColors } from '@/src/hooks/useThemeColors';

import { AppText } from '../AppText';
import { FieldRow, type FieldRowProps } from './FieldRow';

export type InputRowProps = FieldRowProps &
  Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
    unit?: string;
    onFocusChange?(isFocused: boolean): void;
    ref?: Ref<{ focus(): void }>;
  };

function focusInput(input: TextInput | null): void {
  // Android's back button hides the keyboard and keeps the focus, and `focus()` is then a no-op.
  if (input?.isFocused()) KeyboardController.setFocusTo('current');
  else input?.focus();
}

export function InputRow({
  label,
  hint,
  error,
  trailing,
  unit,
  onFocusChange,
  ref,
  ...inputProps
}: InputRowProps): ReactElement {
  const colors = useThemeColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => ({ focus: () => focusInput(inputRef.current) }), []);

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  // No line height: on iOS it pushes the text of a single-line input off centre.
  const valueClass =
    inputProps.inputMode === 'decimal' ? 'font-bold text-[18px]' : 'font-semibold text-[16px]';
  const textClass =
    inputProps.value && !inputProps.multiline ? valueClass : 'font-regular text-[16px]';
  const sizeClass = inputProps.multiline ? 'min-h-16 py-2.5 leading-[22px]' : 'min-h-[26px] py-0';

  return (
    // Extends the touch target to the whole row. Screen readers go straight to the input.
    <Pressable accessible={false} tabIndex={-1} onPress={() => focusInput(inputRef.current)}>
      <FieldRow
        label={label}
        hint={hint}
        error={error}
        isFocused={isFocused}
        isMultiline={inputProps.multiline}
        trailing={
          <>
            {trailing}
            {unit !== undefined && (
              <AppText variant="label" weight="medium" color="text-secondary">
                {unit}
              </AppText>
            )}
          </>
        }
      >
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint ?? unit}
          placeholderTextColor={colors['text-secondary']}
          onFocus={() => handleFocusChange(true)}
          onBlur={() => handleFocusChange(false)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`px-0 text-text outline-none ${sizeClass} ${textClass}`}
          {...inputProps}
        />
      </FieldRow>
    </Pressable>
  );
}

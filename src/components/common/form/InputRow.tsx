import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, TextInput, type TextInputProps } from 'react-native';

import { useThemeColors } from '@/src/hooks/useThemeColors';

import { AppText } from '../AppText';
import { FieldRow, type FieldRowProps } from './FieldRow';

export type InputRowProps = FieldRowProps &
  Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
    unit?: string;
    onFocusChange?(isFocused: boolean): void;
    ref?: Ref<{ focus(): void }>;
  };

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
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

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
    <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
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
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`px-0 text-text outline-none ${sizeClass} ${textClass}`}
          {...inputProps}
        />
      </FieldRow>
    </Pressable>
  );
}

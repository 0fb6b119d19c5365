import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '@/src/constants/layout';

import { AppText } from './AppText';

type Props<Value extends string> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Null selects no segment. */
  value: Value | null;
  onChange(value: Value): void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-[10px] bg-border">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 shrink grow p-[3px] active:opacity-70"
          >
            <View
              className={`grow items-center justify-center rounded-lg px-1 ${isSelected ? 'bg-surface-raised' : 'bg-transparent'}`}
            >
              <AppText
                variant="label"
                weight="semibold"
                color={isSelected ? 'text' : 'text-secondary'}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                className="text-center"
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

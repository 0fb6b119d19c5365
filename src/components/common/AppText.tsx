import type { ReactElement, Ref } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { MAX_FONT_SCALE } from '@/src/constants/layout';

const SIZE_CLASSES = {
  display: 'text-display',
  title: 'text-title',
  value: 'text-value',
  body: 'text-body',
  label: 'text-label',
  caption: 'text-caption',
};

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const COLOR_CLASSES = {
  text: 'text-text',
  'text-secondary': 'text-text-secondary',
  primary: 'text-primary',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  'on-primary': 'text-on-primary',
  'on-dark': 'text-on-dark',
  'on-plate': 'text-on-plate',
};

type Variant = keyof typeof SIZE_CLASSES;
type Weight = keyof typeof WEIGHT_CLASSES;
export type TextColor = keyof typeof COLOR_CLASSES;

const DEFAULT_WEIGHTS: Record<Variant, Weight> = {
  display: 'bold',
  title: 'bold',
  value: 'bold',
  body: 'regular',
  label: 'regular',
  caption: 'medium',
};

// NativeWind drops the `tabular-nums` class on native.
const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

type Props = Omit<TextProps, 'style'> & {
  variant?: Variant;
  weight?: Weight;
  color?: TextColor;
  /** Gives all digits one width, for numbers in a column. */
  isTabular?: boolean;
  ref?: Ref<Text>;
};

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  isTabular = false,
  className = '',
  ...textProps
}: Props): ReactElement {
  const weightClass = WEIGHT_CLASSES[weight ?? DEFAULT_WEIGHTS[variant]];
  return (
    <Text
      className={`${SIZE_CLASSES[variant]} ${weightClass} ${COLOR_CLASSES[color]} ${className}`}
      style={isTabular ? TABULAR_STYLE : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
    />
  );
}

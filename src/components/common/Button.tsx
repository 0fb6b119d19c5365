import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { MAX_FONT_SCALE } from '@/src/constants/layout';
import { useThemeColors } from '@/src/hooks/useThemeColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONE_STYLES } from './tones';

const VARIANT_STYLES = {
  primary: { backgroundClass: 'bg-primary', color: 'on-primary' },
  secondary: TONE_STYLES.primary,
  danger: TONE_STYLES.danger,
  text: { backgroundClass: 'bg-transparent', color: 'primary' },
} as const;

type Props = {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_STYLES;
  /** 44 points high, for use inside a card or a row. */
  isCompact?: boolean;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Needed when `label` is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  maxFontScale?: number;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact = false,
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel,
  maxFontScale = MAX_FONT_SCALE,
  className = '',
}: Props): ReactElement {
  const colors = useThemeColors();
  const { backgroundClass, color } = VARIANT_STYLES[variant];
  const heightClass = isCompact ? 'min-h-11' : 'min-h-[52px]';
  const opacityClass = isDisabled ? 'opacity-40' : '';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-lg px-4 py-2 active:opacity-70 ${heightClass} ${backgroundClass} ${opacityClass} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant={isCompact ? 'label' : 'body'}
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={maxFontScale}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}

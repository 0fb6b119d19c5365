import type { Theme } from '@react-navigation/native';

import { FONT_FAMILIES, THEME_COLORS } from '@/src/constants/theme';
import { useThemeColors } from '@/src/hooks/useThemeColors';

// The family carries the weight; any other fontWeight would make Android synthesize a bolder one.
const FONTS: Theme['fonts'] = {
  regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
  medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
  bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
  heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
};

export function useNavigationTheme(): Theme {
  const colors = useThemeColors();
  return {
    dark: colors === THEME_COLORS.dark,
    fonts: FONTS,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

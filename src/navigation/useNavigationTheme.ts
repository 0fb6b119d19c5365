import { DefaultTheme, type Theme } from '@react-navigation/native';

import { THEME_COLORS } from '@/src/constants/theme';
import { useThemeColors } from '@/src/hooks/useThemeColors';

export function useNavigationTheme(): Theme {
  const colors = useThemeColors();
  return {
    dark: colors === THEME_COLORS.dark,
    fonts: DefaultTheme.fonts,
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

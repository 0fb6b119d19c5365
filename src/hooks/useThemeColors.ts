import { useColorScheme } from 'react-native';

import { THEME_COLORS, type ThemeColors } from '@/src/constants/theme';

/** For props that take a colour value. Views and text use the Tailwind class of the same name. */
export function useThemeColors(): ThemeColors {
  return useColorScheme() === 'dark' ? THEME_COLORS.dark : THEME_COLORS.light;
}

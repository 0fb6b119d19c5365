import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { FONT_FAMILIES, TEXT_SIZES, THEME_COLORS, type ThemeColors } from './src/constants/theme';

function createColorVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [`--color-${name}`, color]),
  );
}

const config: Config = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's type declaration is not a module
  presets: [require('nativewind/preset')],
  // No `dark:` variant is used: the colour variables below follow the system. With the default of
  // 'media', NativeWind throws when the dev server loads the style sheet in a browser.
  darkMode: 'class',
  // `font-bold` selects a font family here; a font weight on top of it would be synthesized.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      black: '#000000',
      ...Object.fromEntries(
        Object.keys(THEME_COLORS.light).map((name) => [name, `var(--color-${name})`]),
      ),
    },
    fontFamily: FONT_FAMILIES,
    fontSize: Object.fromEntries(
      Object.entries(TEXT_SIZES).map(([name, { fontSize, lineHeight }]) => [
        name,
        [`${fontSize}px`, `${lineHeight}px`],
      ]),
    ),
  },
  plugins: [
    plugin(({ addBase }) => {
      addBase({
        ':root': createColorVariables(THEME_COLORS.light),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(THEME_COLORS.dark) },
      });
    }),
  ],
};

export default config;

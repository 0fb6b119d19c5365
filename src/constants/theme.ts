/** Design tokens. Tailwind, the navigation theme, the charts and the PDF all read this module. */

const LIGHT_COLORS = {
  background: '#F5F6F9',
  surface: '#FFFFFF',
  'surface-muted': '#F1F2F5',
  'surface-raised': '#FFFFFF',
  border: '#E8EAF0',
  'control-track': '#D3D7E0',
  text: '#121212',
  'text-secondary': '#646872',
  primary: '#1E42A6',
  'on-primary': '#FFFFFF',
  'primary-subtle': '#F1F5FF',
  success: '#17753F',
  'success-subtle': '#E6F6EC',
  warning: '#8F5300',
  'warning-subtle': '#FFF3DC',
  danger: '#C0262C',
  'danger-subtle': '#FFEFEF',
  'chart-fuel': '#397AFF',
  'chart-service': '#D97706',
  'chart-other': '#0F8F86',
  toast: '#262626',
  'on-dark': '#FFFFFF',
  plate: '#FFE27A',
  'on-plate': '#121212',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#0C0F16',
  surface: '#171B25',
  'surface-muted': '#232835',
  'surface-raised': '#414A61',
  border: '#2A3040',
  'control-track': '#414A61',
  text: '#F3F5F9',
  'text-secondary': '#A0A7B6',
  primary: '#89A7FB',
  'on-primary': '#062069',
  'primary-subtle': '#1B2647',
  success: '#7CD296',
  'success-subtle': '#14301F',
  warning: '#F7C266',
  'warning-subtle': '#382A0F',
  danger: '#FF8F93',
  'danger-subtle': '#3D1A1D',
  'chart-fuel': '#5C92FF',
  'chart-service': '#F5A83C',
  'chart-other': '#4FD1C5',
  toast: '#323949',
};

export const THEME_COLORS: Record<'light' | 'dark', ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** For the app icon and illustrations. */
export const BRAND_GRADIENT = ['#535AFF', '#397AFF', '#10ACFF'] as const;

/** Darker than BRAND_GRADIENT, so that white text on it keeps a contrast of 4.5:1. */
export const PANEL_GRADIENT = ['#3B3FD9', '#2459DB', '#0A6BC2'] as const;

/** React Native registers each Inter weight as a font family of its own. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TEXT_SIZES = {
  display: { fontSize: 32, lineHeight: 38 },
  title: { fontSize: 20, lineHeight: 26 },
  value: { fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
} as const;

import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  type Mod,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const ACCENT_NAME = 'colorAccent';

function createColorMod(value: string): Mod<AndroidConfig.Resources.ResourceXML> {
  return (modConfig) => ({
    ...modConfig,
    modResults: AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: ACCENT_NAME,
      value,
    }),
  });
}

/**
 * Colours the text cursor, the selection handles and the date dialog, which are teal by default.
 * The date picker's own plugin is avoided: it makes the dialog light in dark mode too.
 */
export default function withAndroidAccentColor(
  config: ExpoConfig,
  colors: { light: string; dark: string },
): ExpoConfig {
  config = withAndroidColors(config, createColorMod(colors.light));
  config = withAndroidColorsNight(config, createColorMod(colors.dark));
  return withAndroidStyles(config, (modConfig) => ({
    ...modConfig,
    modResults: AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: ACCENT_NAME,
      value: `@color/${ACCENT_NAME}`,
    }),
  }));
}

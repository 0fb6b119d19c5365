// Expo compiles this file only; the hook lets it import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { THEME_COLORS } from './src/constants/theme';

const APPLICATION_ID = 'app.brimlog';
const { light, dark } = THEME_COLORS;

/** The fields that the dev entry shares. The others take effect in a native build only. */
export const RUNTIME_CONFIG = {
  name: 'Brimlog',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
} satisfies Partial<ExpoConfig>;

const config: ExpoConfig = {
  ...RUNTIME_CONFIG,
  slug: 'brimlog',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  primaryColor: light.primary,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-icon-background.png',
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
    },
    // The default uploads the database and the photos to Google Drive.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    './plugins/withOfflineAndroidRelease',
    ['./plugins/withAndroidAccentColor', { light: light.primary, dark: dark.primary }],
    './plugins/withIosSourceMap',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Take photos of your car, receipts and parts for your records.',
        photosPermission: 'Choose photos of your car, receipts and parts for your records.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: light.surface,
        dark: { image: './assets/splash-icon.png', backgroundColor: dark.surface },
      },
    ],
    // The text is English, so the layout stays left-to-right in every locale.
    ['expo-localization', { supportsRTL: false }],
  ],
};

export default config;

// Expo compiles this file only; the hook lets it import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { RUNTIME_CONFIG } from '../app.config';

const config: ExpoConfig = {
  ...RUNTIME_CONFIG,
  slug: 'brimlog-dev',
  platforms: ['ios', 'android', 'web'],
};

export default config;

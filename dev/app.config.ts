import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Brimlog',
  slug: 'brimlog-dev',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
};

export default config;

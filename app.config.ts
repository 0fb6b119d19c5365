import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Brimlog',
  slug: 'brimlog',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
};

export default config;

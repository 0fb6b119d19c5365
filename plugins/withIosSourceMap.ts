import type { ExpoConfig } from 'expo/config';
import { withXcodeProject } from 'expo/config-plugins';

const SOURCE_MAP_PATH = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';

/**
 * Makes iOS release builds write a source map, as Android's do. Without one, Hermes embeds over
 * 1 MB of debug information in the bytecode.
 */
export default function withIosSourceMap(config: ExpoConfig): ExpoConfig {
  return withXcodeProject(config, (modConfig) => {
    modConfig.modResults.addBuildProperty('SOURCEMAP_FILE', SOURCE_MAP_PATH, 'Release');
    return modConfig;
  });
}

/**
 * The Babel configuration for dependencies under Jest. Reanimated is mocked, so its plugin is off.
 * With lazy imports, the modules of a library that no test reaches are never compiled.
 */
module.exports = {
  presets: [['babel-preset-expo', { reanimated: false, lazyImports: () => true }]],
};

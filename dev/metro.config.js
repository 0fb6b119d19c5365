const { createMetroConfig } = require('../scripts/support/createMetroConfig');

const config = createMetroConfig(__dirname);

// expo-sqlite loads SQLite as a WebAssembly asset in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;

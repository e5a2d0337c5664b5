const path = require('node:path');

const { createMetroConfig } = require('../metro.shared');

const config = createMetroConfig(__dirname);
config.watchFolders.push(path.resolve(__dirname, '../src'));
// expo-sqlite loads SQLite as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;

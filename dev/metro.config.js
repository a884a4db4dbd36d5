const { getDefaultConfig } = require('expo/metro-config');
const { join } = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [join(__dirname, '..')];
// In a browser, SQLite is WebAssembly.
config.resolver.assetExts.push('woff2', 'wasm');

module.exports = config;

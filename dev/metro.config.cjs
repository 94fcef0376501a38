const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// sql.js downloads its WebAssembly module.
config.resolver.assetExts.push('wasm');

module.exports = config;

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite's web engine, and the map's glyph ranges.
config.resolver.assetExts.push('wasm', 'pbf');

module.exports = config;

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite's web build loads SQLite as an asset, and the phones' module the feature graphs.
config.resolver.assetExts.push('wasm', 'onnx');

module.exports = config;

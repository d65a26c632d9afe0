const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../../apps/mobile/metro.config');

// The project root differs from the app's. Assets and module evaluation order must not.
const config = getDefaultConfig(__dirname);
config.resolver.assetExts = appConfig.resolver.assetExts;
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;

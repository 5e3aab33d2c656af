const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The engine's lexicons and voices.
config.resolver.assetExts.push("bin");

module.exports = config;

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// Expo watches only a workspace's own folder, and the app is in the one above.
config.watchFolders = [require("node:path").dirname(__dirname)];
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push("wasm");

module.exports = config;

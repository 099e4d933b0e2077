const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro watches only workspaces by default, and the app's source is in the root package.
config.watchFolders.push(path.join(__dirname, '../src'), path.join(__dirname, '../assets'));

// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;

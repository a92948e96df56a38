const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The dev entry imports the app from outside its own workspace.
config.watchFolders.push(path.resolve(__dirname, '../src'), path.resolve(__dirname, '../assets'));

// In the browser preview, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;

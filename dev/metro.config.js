const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// Expo watches only the workspaces by default, but the app's source is in the repository root.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;

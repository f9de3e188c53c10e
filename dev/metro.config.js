const { getDefaultConfig } = require('expo/metro-config');
const { availableParallelism } = require('node:os');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// Expo watches only the workspaces by default, but the app's source is in the repository root.
config.watchFolders = [path.dirname(__dirname)];

// The default is one worker on two cores.
config.maxWorkers = availableParallelism();

module.exports = config;

const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { availableParallelism } = require('node:os');

// Expo's default config, plus the debug ids that match a crash report to its source map.
module.exports = { ...getSentryExpoConfig(__dirname), maxWorkers: availableParallelism() };

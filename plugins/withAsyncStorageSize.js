const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises the size limit of AsyncStorage on Android, which is 6 MB by default. */
module.exports = function withAsyncStorageSize(appConfig, { sizeInMegabytes }) {
  return withGradleProperties(appConfig, (config) => {
    config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes),
    );
    return config;
  });
};

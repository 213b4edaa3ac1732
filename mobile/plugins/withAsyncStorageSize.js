const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// At the default of 6 MB, a large catalog cache would leave no space for the action queue.
const DATABASE_SIZE_MB = 50;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};

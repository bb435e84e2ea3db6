const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android's default of 6 MB holds less than a year of visits. This is a limit, not an allocation.
const CAPACITY_MB = 1024;

module.exports = function withStorageCapacity(config) {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(CAPACITY_MB),
    ),
  }));
};

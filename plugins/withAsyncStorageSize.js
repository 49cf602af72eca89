const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android's default of 6 MB is less than 500 assets with 100 allocations each.
const DATABASE_SIZE_MB = '64';

module.exports = (appConfig) =>
  withGradleProperties(appConfig, (config) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_SIZE_MB,
    );
    return config;
  });

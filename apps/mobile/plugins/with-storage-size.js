// Raises AsyncStorage's limit on Android, where the default 6 MB cannot hold a large campus.
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

module.exports = (config, { megabytes }) =>
  withGradleProperties(config, gradle => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes)
    );
    return gradle;
  });

const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/**
 * Raises the 6 MB limit of AsyncStorage's database on Android. A write keeps the old rows until
 * the new ones are stored, both in base64, so 3 MB of notes needs 8 MB. The limit reserves no space.
 */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(megabytes),
    );
    return modConfig;
  });

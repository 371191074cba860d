import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/**
 * Android's default is 6 MB. A replace import holds the old and the new records at once, and 5,000
 * people with 50,000 moments take tens of megabytes. The value is a limit, and reserves no space.
 */
const DATABASE_SIZE_MB = 1024;

const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });

export default withAsyncStorageSize;

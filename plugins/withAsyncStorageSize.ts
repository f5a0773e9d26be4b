import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** AsyncStorage caps its Android database at 6 MB unless this Gradle property is set. */
const withAsyncStorageSize: ConfigPlugin<{ readonly sizeMb: number }> = (config, { sizeMb }) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return gradleConfig;
  });

export default withAsyncStorageSize;

const { cp } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

// The default of 6 MB holds about two years of entries.
const DATABASE_SIZE_MB = 256;

const withDatabaseSize = (config) =>
  withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });

const withBackupAttributes = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

async function copyBackupRules(modConfig) {
  const outputDirectory = path.join(
    modConfig.modRequest.platformProjectRoot,
    'app/src/main/res/xml',
  );
  await cp(path.join(__dirname, 'androidBackupRules'), outputDirectory, { recursive: true });
  return modConfig;
}

const withBackupRules = (config) => withDangerousMod(config, ['android', copyBackupRules]);

/** Raises AsyncStorage's size limit and includes the log in Android's backups. */
module.exports = (config) =>
  withPlugins(config, [withDatabaseSize, withBackupAttributes, withBackupRules]);

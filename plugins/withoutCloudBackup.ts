import { cp } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

/**
 * Excludes the notebook from Android's cloud backup, and keeps it in device-to-device transfers.
 * Cloud backup stops silently above 25 MB, so a reinstall would restore an outdated notebook.
 */
const withoutCloudBackup: ConfigPlugin = (config) => {
  const configWithRuleFiles = withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot } = mod.modRequest;
      await cp(
        path.join(projectRoot, 'plugins/backupRules'),
        await AndroidConfig.Paths.getResourceFolderAsync(projectRoot),
        { recursive: true },
      );
      return mod;
    },
  ]);
  return withAndroidManifest(configWithRuleFiles, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    return mod;
  });
};

export default withoutCloudBackup;

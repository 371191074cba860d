import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const SWIFT_SOURCE = `    do {
      var documentDirectory = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not exclude the document directory from backup: %@", error.localizedDescription)
    }`;

/**
 * Excludes the document directory (photos, snapshots and drafts) from iCloud backup at each launch.
 * AsyncStorage excludes its own directory. `mergeContents` throws if the template lacks the anchor.
 */
const withICloudBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      tag: 'keeper-backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withICloudBackupExclusion;

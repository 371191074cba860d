import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const PLAY_SERVICES_ENTRY = 'com.google.android.gms.metadata.ModuleDependencies';
const STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/** The entry asks Play Services to install a photo picker. Without it, the file picker opens. */
function removePlayServicesEntry(manifest: AndroidManifest): void {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const removal = { $: { 'android:name': PLAY_SERVICES_ENTRY, 'tools:node': 'remove' } };
  const otherServices = (application.service ?? []).filter(
    (service) => service.$['android:name'] !== PLAY_SERVICES_ENTRY,
  );
  application.service = [...otherServices, removal];
}

/** Only the camera needs the permission, and only up to Android 9. */
function limitStoragePermission({ manifest }: AndroidManifest): void {
  for (const permission of manifest['uses-permission'] ?? []) {
    if (permission.$['android:name'] !== STORAGE_PERMISSION) continue;
    Object.assign(permission.$, {
      'android:maxSdkVersion': ANDROID_9_API_LEVEL,
      'tools:replace': 'android:maxSdkVersion',
    });
  }
}

/** Removes what expo-image-picker's Android manifest declares beyond the needs of the app. */
const withTrimmedPickerManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    removePlayServicesEntry(modConfig.modResults);
    limitStoragePermission(modConfig.modResults);
    return modConfig;
  });

export default withTrimmedPickerManifest;

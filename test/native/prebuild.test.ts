import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { listNativePackageDirectories } from './listNativePackageDirectories';
import { PROJECT_ROOT, runExpo } from './runExpo';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';

// Prebuild rewrites package.json and adds native directories, so it runs on a copy.
const projectCopy = mkdtempSync(path.join(tmpdir(), 'keeper-prebuild-'));

beforeAll(async () => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(projectCopy, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectCopy, 'node_modules'));
  await runExpo(['prebuild', '--no-install'], projectCopy);
});

afterAll(() => rmSync(projectCopy, { recursive: true }));

function readText(relativePath: string): string {
  return readFileSync(path.join(projectCopy, relativePath), 'utf8');
}

function readManifest(manifestPath: string) {
  return AndroidConfig.Manifest.readAndroidManifestAsync(path.resolve(projectCopy, manifestPath));
}

async function readApplication() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest(MAIN_MANIFEST));
}

/** Applies the manifest merger's rule for permissions to the libraries and `appManifestPaths`. */
async function listMergedPermissions(appManifestPaths: string[]): Promise<string[]> {
  const libraryManifestPaths = listNativePackageDirectories()
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const names = new Set<string>();
  for (const manifestPath of [...libraryManifestPaths, ...appManifestPaths]) {
    const { manifest } = await readManifest(manifestPath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      const name = attributes['android:name'].replace('android.permission.', '');
      if (attributes['tools:node'] === 'remove') names.delete(name);
      else names.add(name);
    }
  }
  return [...names].sort();
}

function readInfoPlist() {
  return plist.parse(readText('ios/Keeper/Info.plist'));
}

describe('the generated Android project', () => {
  test('has no INTERNET or other undocumented permission in a release build', async () => {
    expect(await listMergedPermissions([MAIN_MANIFEST, RELEASE_MANIFEST])).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'POST_NOTIFICATIONS',
      'READ_CONTACTS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('keeps INTERNET in a debug build, which loads from Metro', async () => {
    expect(await listMergedPermissions([MAIN_MANIFEST])).toContain('INTERNET');
  });

  test('limits the storage permission to Android 9', () => {
    expect(readText(MAIN_MANIFEST)).toContain('WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"');
  });

  test('removes the Play Services entry of the image picker', async () => {
    expect((await readApplication()).service).toContainEqual({
      $: {
        'android:name': 'com.google.android.gms.metadata.ModuleDependencies',
        'tools:node': 'remove',
      },
    });
  });

  test('turns cloud backup off', async () => {
    expect((await readApplication()).$['android:allowBackup']).toBe('false');
  });

  test('locks the activity to portrait', async () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(
      await readManifest(MAIN_MANIFEST),
    );
    expect(activity.$['android:screenOrientation']).toBe('portrait');
  });

  test('raises the AsyncStorage size limit to 1,024 MB', () => {
    expect(readText('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=1024$/m);
  });

  test('names the app Keeper', () => {
    expect(readText('android/app/src/main/res/values/strings.xml')).toContain(
      '<string name="app_name">Keeper</string>',
    );
  });

  test('sets the application id', () => {
    expect(readText('android/app/build.gradle')).toContain("applicationId 'app.keeper.mobile'");
  });

  test.each([
    'mipmap-xxxhdpi/ic_launcher_foreground.webp',
    'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
    'drawable-xxxhdpi/notification_icon.png',
    'drawable-xxxhdpi/splashscreen_logo.png',
    'drawable-night-xxxhdpi/splashscreen_logo.png',
  ])('contains the image %s', (resourcePath) => {
    expect(existsSync(path.join(projectCopy, 'android/app/src/main/res', resourcePath))).toBe(true);
  });
});

describe('the generated iOS project', () => {
  test('names the app Keeper', () => {
    expect(readInfoPlist().CFBundleDisplayName).toBe('Keeper');
  });

  test('sets the bundle identifier', () => {
    expect(readText('ios/Keeper.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.keeper\.mobile"?;/,
    );
  });

  test('explains the camera, contacts and photo permissions, and declares no other', () => {
    const entries = Object.entries(readInfoPlist()).filter(([key]) => /UsageDescription/.test(key));
    expect(Object.fromEntries(entries)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('take a photo for a profile'),
      NSContactsUsageDescription: expect.stringContaining('It never changes them'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('the photo you choose'),
    });
  });

  test('supports portrait only', () => {
    expect(readInfoPlist().UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  test('follows the system appearance', () => {
    expect(readInfoPlist().UIUserInterfaceStyle).toBe('Automatic');
  });

  test('excludes AsyncStorage from backup', () => {
    expect(readInfoPlist().RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('excludes the document directory from backup at launch', () => {
    expect(readText('ios/Keeper/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*\.documentDirectory.*isExcludedFromBackup = true.*return super/s,
    );
  });

  test('has no entitlement, such as push notifications or iCloud', () => {
    expect(Object.keys(plist.parse(readText('ios/Keeper/Keeper.entitlements')))).toEqual([]);
  });

  test('has light, dark and tinted icons', () => {
    const { images } = JSON.parse(
      readText('ios/Keeper/Images.xcassets/AppIcon.appiconset/Contents.json'),
    ) as { images: { appearances?: { value: string }[] }[] };
    const appearances = images.map((image) => image.appearances?.[0]?.value ?? 'light');
    expect(appearances).toEqual(['light', 'dark', 'tinted']);
  });
});

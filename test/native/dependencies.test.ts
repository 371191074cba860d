import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { listNativePackageDirectories } from './listNativePackageDirectories';

const BUILD_FILE_PATTERN = /\.(gradle|gradle\.kts|podspec)$/;
const VENDOR_SDK_PATTERN =
  /firebase|play-services|com\.google\.android\.(gms|play)|com\.google\.gms/i;

const packageDirectories = listNativePackageDirectories();

function listBuildFiles(packageDirectory: string): string[] {
  return readdirSync(packageDirectory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => BUILD_FILE_PATTERN.test(relativePath))
    .map((relativePath) => path.join(packageDirectory, relativePath));
}

test('the native dependencies include transitive packages', () => {
  expect(packageDirectories.map((directory) => path.basename(directory))).toContain(
    'expo-image-loader',
  );
});

test.each(['expo-updates', 'expo-notifications'])('no dependency installs %s', (packageName) => {
  expect(packageDirectories.map((directory) => path.basename(directory))).not.toContain(
    packageName,
  );
});

test('no Gradle file or podspec of a dependency names Firebase or Play Services', () => {
  const matchingFiles = packageDirectories
    .flatMap(listBuildFiles)
    .filter((filePath) => VENDOR_SDK_PATTERN.test(readFileSync(filePath, 'utf8')));
  expect(matchingFiles).toEqual([]);
});

import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ROOT, runExpo } from './runExpo';

const EXPORT_TIMEOUT_MS = 900_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'keeper-export-'));

beforeAll(
  () => runExpo(['export', '--source-maps', '--output-dir', outputDirectory], PROJECT_ROOT),
  EXPORT_TIMEOUT_MS,
);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function getBundlePath(platform: string): string {
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
}

/** Returns the path of each bundled module, relative to the project root. */
function listSourcePaths(platform: string): string[] {
  const { sources } = JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8'));
  return sources.map((source: string) => source.replace(/^\//, ''));
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('is Hermes bytecode', () => {
    expect(readFileSync(getBundlePath(platform)).toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  test('contains the app and its device services', () => {
    expect(listSourcePaths(platform)).toEqual(
      expect.arrayContaining(['index.tsx', 'src/App.tsx', 'src/platform/createDeviceServices.ts']),
    );
  });

  test('contains nothing from dev, test, bench or scripts', () => {
    const pattern = /^(dev|test|bench|scripts)\/|^src\/.*\.test\./;
    expect(listSourcePaths(platform).filter((source) => pattern.test(source))).toEqual([]);
  });

  test('contains no browser renderer', () => {
    const pattern = /node_modules\/(react-native-web|react-dom)\//;
    expect(listSourcePaths(platform).filter((source) => pattern.test(source))).toEqual([]);
  });
});

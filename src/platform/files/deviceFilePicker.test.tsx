import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import {
  createCacheFile,
  listFileUris,
  resetFileSystem,
} from '../../../test/native/mockFileSystem';
import { deviceFilePicker } from './deviceFilePicker';
import { resolveDirectory } from './storagePaths';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));

function offerFile(content: string): File {
  const file = createCacheFile('inbox/contacts.vcf', content);
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: false });
  return file;
}

beforeEach(resetFileSystem);

test('pickFile reports a cancelled picker', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });
  expect(await deviceFilePicker.pickFile(10)).toEqual({ status: 'cancelled' });
});

test('pickFile returns a cache copy under a generated name', async () => {
  offerFile('12345');
  expect(await deviceFilePicker.pickFile(5)).toEqual({
    status: 'picked',
    file: { directory: 'cache', name: 'picked-uuid' },
    displayName: 'contacts.vcf',
    byteCount: 5,
  });
});

test('pickFile leaves only the returned copy in the cache directory', async () => {
  offerFile('12345');
  await deviceFilePicker.pickFile(5);
  expect(listFileUris(resolveDirectory('cache'))).toEqual([`${Paths.cache.uri}keeper/picked-uuid`]);
});

test('pickFile refuses a file that is one byte over the limit', async () => {
  offerFile('123456');
  expect(await deviceFilePicker.pickFile(5)).toEqual({ status: 'tooLarge', byteCount: 6 });
});

test('pickFile refuses an oversized file whose provider reports a size of 0', async () => {
  Object.defineProperty(offerFile('123456'), 'size', { value: 0 });
  expect(await deviceFilePicker.pickFile(5)).toEqual({ status: 'tooLarge', byteCount: 6 });
});

test("pickFile deletes the iOS picker's copy, and keeps an Android document", async () => {
  const source = offerFile('12345');
  await deviceFilePicker.pickFile(5);
  expect(source.exists).toBe(Platform.OS === 'android');
});

import { createCacheFile, resetFileSystem } from '../../../test/native/mockFileSystem';
import type { FileLocation } from '../../services/fileStorage';
import { deviceFileStorage as storage } from './deviceFileStorage';

const DRAFT: FileLocation = { directory: 'drafts', name: 'person.json' };
const SNAPSHOT: FileLocation = { directory: 'snapshots', name: 'daily.json' };

beforeEach(resetFileSystem);

test.each(['', '.', '..', '../photos/a.jpg', 'a/b', 'a\\b', 'a\0b', '..\n'])(
  'writeText rejects the name %j',
  async (name) => {
    await expect(storage.writeText({ directory: 'drafts', name }, 'text')).rejects.toThrow(
      'name must be one path segment',
    );
  },
);

test('writeText creates a missing directory', async () => {
  await storage.writeText(DRAFT, 'Zoë');
  expect(await storage.readText(DRAFT)).toBe('Zoë');
});

test('writeBytes replaces longer content completely', async () => {
  await storage.writeText(DRAFT, 'longer content');
  await storage.writeBytes(DRAFT, Uint8Array.of(104, 105));
  expect(await storage.readText(DRAFT)).toBe('hi');
});

test('writeBase64 stores the decoded bytes', async () => {
  await storage.writeBase64(DRAFT, 'aGk=');
  expect(await storage.readText(DRAFT)).toBe('hi');
});

test('a reader returns chunks and then an empty array', async () => {
  await storage.writeBytes(DRAFT, Uint8Array.of(1, 2, 3));
  const reader = await storage.openReader(DRAFT);
  const chunks = [await reader.read(2), await reader.read(2), await reader.read(2)];
  expect(chunks.map((chunk) => [...chunk])).toEqual([[1, 2], [3], []]);
});

test('openReader rejects for a missing file', async () => {
  await expect(storage.openReader(DRAFT)).rejects.toThrow('does not exist');
});

test('getSize returns null for a missing file', async () => {
  expect(await storage.getSize(DRAFT)).toBeNull();
});

test('deleteFile resolves for a missing file', async () => {
  await expect(storage.deleteFile(DRAFT)).resolves.toBeUndefined();
});

test('listFileNames returns nothing for a directory that was never written', async () => {
  expect(await storage.listFileNames('photos')).toEqual([]);
});

test('listFileNames omits subdirectories', async () => {
  createCacheFile('keeper/temporary-photos/a.jpg', 'photo');
  await storage.writeText({ directory: 'cache', name: 'export.json' }, '{}');
  expect(await storage.listFileNames('cache')).toEqual(['export.json']);
});

test('moveFile rejects when the destination exists', async () => {
  await storage.writeText(DRAFT, 'new');
  await storage.writeText(SNAPSHOT, 'old');
  await expect(storage.moveFile(DRAFT, SNAPSHOT)).rejects.toThrow('already exists');
});

test.each(['keeper/temporary-photos', 'Contacts', 'ImageManipulator', 'ImagePicker'])(
  'clearing the cache deletes the photos in %s',
  async (directoryPath) => {
    const photo = createCacheFile(`${directoryPath}/a.jpg`, 'photo');
    await storage.clearDirectory('cache');
    expect(photo.exists).toBe(false);
  },
);

test("clearing the cache keeps a library's cached font", async () => {
  const font = createCacheFile('ExponentAsset-1.ttf', 'font');
  await storage.clearDirectory('cache');
  expect(font.exists).toBe(true);
});

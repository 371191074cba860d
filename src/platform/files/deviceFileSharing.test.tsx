import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { resetFileSystem } from '../../../test/native/mockFileSystem';
import type { FileLocation } from '../../services/fileStorage';
import { deviceFileSharing } from './deviceFileSharing';
import { deviceFileStorage } from './deviceFileStorage';
import { ensureDirectory } from './storagePaths';

const BACKUP: FileLocation = { directory: 'cache', name: 'backup.json' };
const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');
let directory: Directory;

function saveBackup() {
  return deviceFileSharing.saveFile(BACKUP, 'application/json');
}

beforeEach(async () => {
  resetFileSystem();
  directory = ensureDirectory(new Directory(Paths.document, 'picked'));
  pickDirectory.mockResolvedValue(directory);
  await deviceFileStorage.writeText(BACKUP, 'new');
});

test('saveFile copies a file that spans several chunks', async () => {
  await deviceFileStorage.writeBytes(BACKUP, new Uint8Array(2_500_000));
  await saveBackup();
  expect(new File(directory, 'backup.json').size).toBe(2_500_000);
});

test('saveFile reports a cancelled picker', async () => {
  const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
  pickDirectory.mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));
  expect(await saveBackup()).toBe('cancelled');
});

test('saveFile rejects when the picker fails', async () => {
  pickDirectory.mockRejectedValue(new Error('No view controller'));
  await expect(saveBackup()).rejects.toThrow('No view controller');
});

test('saveFile leaves no partial file when copying fails', async () => {
  await deviceFileStorage.deleteFile(BACKUP);
  await saveBackup().catch(() => {});
  expect(directory.list()).toEqual([]);
});

if (Platform.OS === 'ios') {
  test('saveFile numbers the copy when its name is taken', async () => {
    await saveBackup();
    await saveBackup();
    expect(directory.list().map(({ name }) => name)).toEqual(['backup.json', 'backup-2.json']);
  });
}

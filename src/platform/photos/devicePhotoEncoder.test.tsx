import { Paths } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';

import {
  createCacheFile,
  listFileUris,
  resetFileSystem,
} from '../../../test/native/mockFileSystem';
import type { FileLocation } from '../../services/fileStorage';
import { devicePhotoEncoder } from './devicePhotoEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const DESTINATION: FileLocation = { directory: 'photos', name: 'a.jpg' };
const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

/** Makes the library produce `output`, or fail to decode for `null`. */
function setOutput(output: Uint8Array | null): void {
  const renderAsync = async () => {
    if (!output) throw new Error('Could not load the image');
    return {
      saveAsync: async () => createCacheFile('ImageManipulator/a.jpg', output),
      release() {},
    };
  };
  const context = { renderAsync, release() {} } as unknown as ImageManipulatorContext;
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
}

function encodePickedPhoto(): Promise<void> {
  const { uri } = createCacheFile('keeper/temporary-photos/picked.heic', 'photo');
  return devicePhotoEncoder.encodePhoto(uri, DESTINATION);
}

function listAllFileUris(): string[] {
  return [Paths.cache, Paths.document].flatMap(listFileUris);
}

beforeEach(() => {
  resetFileSystem();
  setOutput(JPEG);
});

test('encodePhoto leaves only the destination of a picked photo', async () => {
  await encodePickedPhoto();
  expect(listAllFileUris()).toEqual(['file:///mock/document/photos/a.jpg']);
});

test('encodePhoto bounds both dimensions to 800 pixels', async () => {
  await devicePhotoEncoder.encodePhoto('content://contacts/1', DESTINATION);
  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith('content://contacts/1', {
    maxWidth: 800,
    maxHeight: 800,
  });
});

test('encodePhoto keeps a source that the caller owns', async () => {
  const source = createCacheFile('keeper/staged.jpg', JPEG);
  await devicePhotoEncoder.encodePhoto(source.uri, DESTINATION);
  expect(source.exists).toBe(true);
});

test('encodePhoto rejects a truncated output', async () => {
  setOutput(JPEG.slice(0, 3));
  await expect(encodePickedPhoto()).rejects.toThrow('lacks the JPEG end marker after 3 bytes');
});

test.each([
  ['decoding fails', null],
  ['the output is truncated', JPEG.slice(0, 3)],
])('encodePhoto leaves no file when %s', async (_condition, output) => {
  setOutput(output);
  await encodePickedPhoto().catch(() => {});
  expect(listAllFileUris()).toEqual([]);
});

test.each(['https://example.test/a.jpg', 'file://example.test/a.jpg', 'ph://1', 'a.jpg'])(
  'encodePhoto refuses the source %s',
  async (uri) => {
    await expect(devicePhotoEncoder.encodePhoto(uri, DESTINATION)).rejects.toThrow(
      'sourceUri must start with file:/// or content://',
    );
  },
);

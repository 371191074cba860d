import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import {
  assertLocalUri,
  MAX_PHOTO_DIMENSION,
  type PhotoEncoder,
} from '../../services/photoEncoder';
import { deleteIfExists, resolveWritableFile } from '../files/storagePaths';
import { deleteTemporaryPhoto } from './temporaryPhotos';

const JPEG_QUALITY = 0.8;

/** Returns a new file in the library's cache. Decoding applies the orientation and drops EXIF. */
async function renderJpeg(sourceUri: string): Promise<File> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAX_PHOTO_DIMENSION,
    maxHeight: MAX_PHOTO_DIMENSION,
  });
  // Without `release`, the bitmaps of a large import stay in memory until garbage collection.
  try {
    const image = await context.renderAsync();
    try {
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      return new File(uri);
    } finally {
      image.release();
    }
  } finally {
    context.release();
  }
}

/** On Android, `saveAsync` ignores a failed write and can return a truncated file. */
async function assertCompleteJpeg(jpeg: File): Promise<void> {
  const bytes = await jpeg.bytes();
  if (bytes.at(-2) !== 0xff || bytes.at(-1) !== 0xd9) {
    throw new Error(`${jpeg.uri} lacks the JPEG end marker after ${bytes.length} bytes`);
  }
}

export const devicePhotoEncoder: PhotoEncoder = {
  async encodePhoto(sourceUri, destination) {
    assertLocalUri(sourceUri);
    try {
      const destinationFile = resolveWritableFile(destination);
      const jpeg = await renderJpeg(sourceUri);
      try {
        await assertCompleteJpeg(jpeg);
        await jpeg.move(destinationFile, { overwrite: true });
      } catch (error) {
        deleteIfExists(jpeg);
        throw error;
      }
    } finally {
      deleteTemporaryPhoto(sourceUri);
    }
  },
};

import type { FileStorage } from '../../src/services/fileStorage';
import type { PhotoEncoder } from '../../src/services/photoEncoder';
import type { PhotoPicker, PhotoPickerResult } from '../../src/services/photoPicker';
import { FAKE_URI_PREFIX } from './fakeFileStorage';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e];

/** Returns bytes that start and end like a JPEG file. Each `label` gives different bytes. */
export function createFakeJpeg(label: string): Uint8Array {
  return Uint8Array.from([...JPEG_SIGNATURE, 0xe0, ...new TextEncoder().encode(label), 0xff, 0xd9]);
}

export interface FakePhotoPicker extends PhotoPicker {
  nextResult: PhotoPickerResult;
  pendingPhotoUri: string | null;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    nextResult: { status: 'picked', uri: 'file:///gallery/photo.heic' },
    pendingPhotoUri: null,
    pickPhoto: async () => picker.nextResult,
    async getPendingPhotoUri() {
      const uri = picker.pendingPhotoUri;
      picker.pendingPhotoUri = null;
      return uri;
    },
  };
  return picker;
}

/** A source inside `fileStorage` must start like an image. Any other URI counts as decodable. */
export function createFakePhotoEncoder(fileStorage: FileStorage): PhotoEncoder {
  return {
    async encodePhoto(sourceUri, destination) {
      if (sourceUri.startsWith(FAKE_URI_PREFIX)) {
        const name = sourceUri.slice(sourceUri.lastIndexOf('/') + 1);
        const bytes = await fileStorage.readBytes({ directory: 'cache', name });
        const isImage = [JPEG_SIGNATURE, PNG_SIGNATURE].some((signature) =>
          signature.every((byte, index) => bytes[index] === byte),
        );
        if (!isImage) throw new Error(`Could not decode the image at ${sourceUri}`);
      }
      await fileStorage.writeBytes(destination, createFakeJpeg(sourceUri));
    },
  };
}

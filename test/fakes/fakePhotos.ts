import type { FileStorage } from '../../src/services/fileStorage';
import { assertLocalUri, type PhotoEncoder } from '../../src/services/photoEncoder';
import type { PhotoPicker, PhotoPickerResult } from '../../src/services/photoPicker';
import { FAKE_URI_PREFIX } from './fakeFileStorage';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e];
const PICKED_URI_PREFIX = 'file:///temporary-photos/';

let pickedPhotoCount = 0;

/** Returns bytes that start and end like a JPEG file. Each `label` gives different bytes. */
export function createFakeJpeg(label: string): Uint8Array {
  return Uint8Array.from([...JPEG_SIGNATURE, 0xe0, ...new TextEncoder().encode(label), 0xff, 0xd9]);
}

export interface FakePhotoPicker extends PhotoPicker {
  nextResult: PhotoPickerResult;
  pendingPhotoUri: string | null;
}

/** The picker hands over a new temporary copy each time, never the original. */
function createPickedUri(originalUri: string): string {
  pickedPhotoCount += 1;
  return `${PICKED_URI_PREFIX}${pickedPhotoCount}-${getFileName(originalUri)}`;
}

function getFileName(uri: string): string {
  return uri.slice(uri.lastIndexOf('/') + 1);
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    nextResult: { status: 'picked', uri: 'file:///gallery/photo.heic' },
    pendingPhotoUri: null,
    async pickPhoto() {
      const result = picker.nextResult;
      return result.status === 'picked' ? { ...result, uri: createPickedUri(result.uri) } : result;
    },
    async getPendingPhotoUri() {
      const uri = picker.pendingPhotoUri;
      picker.pendingPhotoUri = null;
      return uri && createPickedUri(uri);
    },
  };
  return picker;
}

/** A source inside `fileStorage` must start like an image. Other local URIs are decodable. */
export function createFakePhotoEncoder(fileStorage: FileStorage): PhotoEncoder {
  const deletedUris = new Set<string>();
  return {
    async encodePhoto(sourceUri, destination) {
      assertLocalUri(sourceUri);
      if (deletedUris.has(sourceUri)) throw new Error(`File ${sourceUri} does not exist`);
      if (sourceUri.startsWith(PICKED_URI_PREFIX)) deletedUris.add(sourceUri);
      if (sourceUri.startsWith(FAKE_URI_PREFIX)) {
        const name = getFileName(sourceUri);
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

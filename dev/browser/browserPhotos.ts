import type { FileStorage } from '../../src/services/fileStorage';
import { MAX_PHOTO_DIMENSION, type PhotoEncoder } from '../../src/services/photoEncoder';
import type { PhotoPicker } from '../../src/services/photoPicker';
import { chooseFile } from './browserFileExchange';

/** The gallery and the camera both open the file dialog. */
export function createBrowserPhotoPicker(): PhotoPicker {
  return {
    async pickPhoto() {
      const file = await chooseFile('image/*');
      return file ? { status: 'picked', uri: URL.createObjectURL(file) } : { status: 'cancelled' };
    },
    getPendingPhotoUri: async () => null,
  };
}

export async function encodeJpeg(canvas: OffscreenCanvas): Promise<Uint8Array> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return new Uint8Array(await blob.arrayBuffer());
}

export function createBrowserPhotoEncoder(fileStorage: FileStorage): PhotoEncoder {
  return {
    async encodePhoto(sourceUri, destination) {
      const image = Object.assign(new Image(), { src: sourceUri });
      await image.decode();
      const scale = Math.min(1, MAX_PHOTO_DIMENSION / Math.max(image.width, image.height));
      const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
      canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
      await fileStorage.writeBytes(destination, await encodeJpeg(canvas));
    },
  };
}

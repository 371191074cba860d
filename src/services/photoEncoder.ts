import type { FileLocation } from './fileStorage';

export const MAX_PHOTO_DIMENSION = 800;

export interface PhotoEncoder {
  /**
   * Writes the local image at `sourceUri` to `destination` as a JPEG without metadata, at most
   * `MAX_PHOTO_DIMENSION` pixels on its long side. Rejects when the image cannot be decoded or
   * written.
   */
  encodePhoto(sourceUri: string, destination: FileLocation): Promise<void>;
}

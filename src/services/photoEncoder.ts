import type { FileLocation } from './fileStorage';

export const MAX_PHOTO_DIMENSION = 800;

const LOCAL_URI_PATTERN = /^(file:\/\/\/|content:\/\/)/;

/** Throws for a `sourceUri` that an image decoder would download. */
export function assertLocalUri(sourceUri: string): void {
  if (!LOCAL_URI_PATTERN.test(sourceUri)) {
    throw new Error('sourceUri must start with file:/// or content://');
  }
}

export interface PhotoEncoder {
  /**
   * Writes the local image at `sourceUri` to `destination` as a JPEG without metadata, at most
   * `MAX_PHOTO_DIMENSION` pixels on its long side. Rejects when the image cannot be decoded or
   * written. A source from `PhotoPicker` is deleted, also on rejection.
   */
  encodePhoto(sourceUri: string, destination: FileLocation): Promise<void>;
}

export type PhotoSource = 'gallery' | 'camera';

export type PhotoPickerResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickerResult>;
  /** Returns the URI of a photo that was picked while Android had destroyed the app, if any. */
  getPendingPhotoUri(): Promise<string | null>;
}

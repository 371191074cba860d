import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { PhotoPicker, PhotoPickerResult } from '../../services/photoPicker';
import { getErrorCode } from '../getErrorCode';
import { moveToTemporaryPhotos } from './temporaryPhotos';

// A quality of 1 skips the picker's own compression. `PhotoEncoder` compresses once.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

async function readResult({ assets }: ImagePickerResult): Promise<PhotoPickerResult> {
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };
  return { status: 'picked', uri: await moveToTemporaryPhotos(asset.uri) };
}

async function takePhoto(): Promise<PhotoPickerResult> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied' };
  try {
    return await readResult(await launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    // On Android 7 to 9, the launch also asks for the storage permission.
    if (getErrorCode(error) === 'ERR_USER_REJECTED_PERMISSIONS') return { status: 'denied' };
    throw error;
  }
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'camera') return takePhoto();
    // The system's photo picker runs outside the app, and needs no permission.
    return readResult(await launchImageLibraryAsync(PICKER_OPTIONS));
  },
  async getPendingPhotoUri() {
    const pendingResult = await getPendingResultAsync();
    if (!pendingResult || !('assets' in pendingResult)) return null;
    const result = await readResult(pendingResult);
    return result.status === 'picked' ? result.uri : null;
  },
};

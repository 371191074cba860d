import { Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import {
  createCacheFile,
  listFileUris,
  resetFileSystem,
} from '../../../test/native/mockFileSystem';
import { devicePhotoPicker } from './devicePhotoPicker';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const picker = jest.mocked(ImagePicker);
const TEMPORARY_URI = 'file:///mock/cache/keeper/temporary-photos/uuid.heic';

function createPickedResult(): ImagePicker.ImagePickerResult {
  const { uri } = createCacheFile('ImagePicker/original.heic', 'photo');
  return { canceled: false, assets: [{ uri, width: 4000, height: 3000 }] };
}

function setCameraPermission(granted: boolean): void {
  picker.requestCameraPermissionsAsync.mockResolvedValue({
    granted,
  } as ImagePicker.CameraPermissionResponse);
}

beforeEach(resetFileSystem);

test('the gallery works while the camera permission is denied', async () => {
  setCameraPermission(false);
  picker.launchImageLibraryAsync.mockResolvedValue(createPickedResult());
  expect(await devicePhotoPicker.pickPhoto('gallery')).toEqual({
    status: 'picked',
    uri: TEMPORARY_URI,
  });
});

test("pickPhoto leaves nothing in the library's cache", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(createPickedResult());
  await devicePhotoPicker.pickPhoto('gallery');
  expect(listFileUris(Paths.cache)).toEqual([TEMPORARY_URI]);
});

test('pickPhoto reports a cancelled picker', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await devicePhotoPicker.pickPhoto('gallery')).toEqual({ status: 'cancelled' });
});

test('pickPhoto reports a denied camera permission', async () => {
  setCameraPermission(false);
  expect(await devicePhotoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
});

test('pickPhoto reports a denied storage permission at the camera launch', async () => {
  setCameraPermission(true);
  picker.launchCameraAsync.mockRejectedValue(
    Object.assign(new Error('Rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  );
  expect(await devicePhotoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
});

test('pickPhoto rejects on a device without a camera', async () => {
  setCameraPermission(true);
  picker.launchCameraAsync.mockRejectedValue(new Error('Camera unavailable'));
  await expect(devicePhotoPicker.pickPhoto('camera')).rejects.toThrow('Camera unavailable');
});

test('getPendingPhotoUri returns a photo taken while the app was destroyed', async () => {
  picker.getPendingResultAsync.mockResolvedValue(createPickedResult());
  expect(await devicePhotoPicker.getPendingPhotoUri()).toBe(TEMPORARY_URI);
});

test('getPendingPhotoUri returns null for a pending error', async () => {
  picker.getPendingResultAsync.mockResolvedValue({ code: 'ERR', message: 'Failed' });
  expect(await devicePhotoPicker.getPendingPhotoUri()).toBeNull();
});

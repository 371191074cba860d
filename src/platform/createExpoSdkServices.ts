import type { Services } from '../services/services';
import { deviceContacts } from './contacts/deviceContacts';
import { deviceAppLifecycle } from './deviceAppLifecycle';
import { deviceClock } from './deviceClock';
import { deviceHaptics } from './deviceHaptics';
import { deviceIdGenerator } from './deviceIdGenerator';
import { deviceKeyValueStorage } from './deviceKeyValueStorage';
import { deviceLinkOpener } from './deviceLinkOpener';
import { deviceLocalization } from './deviceLocalization';
import { deviceSystemUi } from './deviceSystemUi';
import { deviceFilePicker } from './files/deviceFilePicker';
import { deviceFileSharing } from './files/deviceFileSharing';
import { deviceFileStorage } from './files/deviceFileStorage';
import { devicePhotoEncoder } from './photos/devicePhotoEncoder';
import { devicePhotoPicker } from './photos/devicePhotoPicker';
import { deleteLeftoverPhotos } from './photos/temporaryPhotos';

/** Returns the services whose native modules are part of the Expo SDK. Call it once, at start. */
export function createExpoSdkServices(): Omit<Services, 'notificationScheduler'> {
  try {
    deleteLeftoverPhotos();
  } catch (error) {
    // A failed clean-up must not stop the app. The next start tries again.
    console.warn('deleteLeftoverPhotos failed', error);
  }

  return {
    appLifecycle: deviceAppLifecycle,
    clock: deviceClock,
    deviceContacts,
    filePicker: deviceFilePicker,
    fileSharing: deviceFileSharing,
    fileStorage: deviceFileStorage,
    haptics: deviceHaptics,
    idGenerator: deviceIdGenerator,
    keyValueStorage: deviceKeyValueStorage,
    linkOpener: deviceLinkOpener,
    localization: deviceLocalization,
    photoEncoder: devicePhotoEncoder,
    photoPicker: devicePhotoPicker,
    systemUi: deviceSystemUi,
  };
}

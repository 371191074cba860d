import type { AppLifecycle } from './appLifecycle';
import type { Clock } from './clock';
import type { DeviceContacts } from './deviceContacts';
import type { FilePicker } from './filePicker';
import type { FileSharing } from './fileSharing';
import type { FileStorage } from './fileStorage';
import type { Haptics } from './haptics';
import type { IdGenerator } from './idGenerator';
import type { KeyValueStorage } from './keyValueStorage';
import type { LinkOpener } from './linkOpener';
import type { Localization } from './localization';
import type { NotificationScheduler } from './notificationScheduler';
import type { PhotoEncoder } from './photoEncoder';
import type { PhotoPicker } from './photoPicker';
import type { SystemUi } from './systemUi';

/** Everything that the app needs from a device. An entry point passes it to `App`. */
export interface Services {
  appLifecycle: AppLifecycle;
  clock: Clock;
  deviceContacts: DeviceContacts;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  fileStorage: FileStorage;
  haptics: Haptics;
  idGenerator: IdGenerator;
  keyValueStorage: KeyValueStorage;
  linkOpener: LinkOpener;
  localization: Localization;
  notificationScheduler: NotificationScheduler;
  photoEncoder: PhotoEncoder;
  photoPicker: PhotoPicker;
  systemUi: SystemUi;
}

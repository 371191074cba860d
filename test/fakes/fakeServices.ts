import type { LocalePreferences } from '../../src/domain/formatting/localePreferences';
import type { HapticFeedback, Haptics } from '../../src/services/haptics';
import type { Services } from '../../src/services/services';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeDeviceContacts, type FakeDeviceContacts } from './fakeDeviceContacts';
import {
  createFakeFilePicker,
  createFakeFileSharing,
  type FakeFilePicker,
  type FakeFileSharing,
} from './fakeFileExchange';
import { createFakeFileStorage, type FakeFileStorage } from './fakeFileStorage';
import { createFakeKeyValueStorage, type FakeKeyValueStorage } from './fakeKeyValueStorage';
import { createFakeLinkOpener, type FakeLinkOpener } from './fakeLinkOpener';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from './fakeNotificationScheduler';
import { createFakePhotoEncoder, createFakePhotoPicker, type FakePhotoPicker } from './fakePhotos';

export const BRITISH_LOCALE: LocalePreferences = {
  languageTag: 'en-GB',
  uses24HourClock: false,
  distanceUnit: 'kilometer',
  firstWeekday: 1,
};

export interface FakeServices extends Services {
  appLifecycle: FakeAppLifecycle;
  clock: FakeClock;
  deviceContacts: FakeDeviceContacts;
  filePicker: FakeFilePicker;
  fileSharing: FakeFileSharing;
  fileStorage: FakeFileStorage;
  haptics: Haptics & { readonly playedFeedback: HapticFeedback[] };
  keyValueStorage: FakeKeyValueStorage;
  linkOpener: FakeLinkOpener;
  notificationScheduler: FakeNotificationScheduler;
  photoPicker: FakePhotoPicker;
}

// Shared by all instances, so that ids stay unique across simulated restarts and phones.
let idCount = 0;

/** Fakes that read files or the clock use the `fileStorage` and `clock` of `overrides`. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const { clock = createFakeClock(), fileStorage = createFakeFileStorage() } = overrides;
  const playedFeedback: HapticFeedback[] = [];
  return {
    appLifecycle: createFakeAppLifecycle(),
    clock,
    deviceContacts: createFakeDeviceContacts(),
    filePicker: createFakeFilePicker(fileStorage),
    fileSharing: createFakeFileSharing(fileStorage),
    fileStorage,
    haptics: { playedFeedback, playFeedback: (feedback) => playedFeedback.push(feedback) },
    idGenerator: {
      createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    },
    keyValueStorage: createFakeKeyValueStorage(),
    linkOpener: createFakeLinkOpener(),
    localization: { getPreferences: () => BRITISH_LOCALE },
    notificationScheduler: createFakeNotificationScheduler(clock),
    photoEncoder: createFakePhotoEncoder(fileStorage),
    photoPicker: createFakePhotoPicker(),
    systemUi: { hideSplashScreen() {}, setColorScheme() {}, setBackgroundColor() {} },
    ...overrides,
  };
}

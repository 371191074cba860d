import { toCalendarDate } from '../../src/domain/dates/calendarDate';
import type { Clock } from '../../src/services/clock';
import type { Services } from '../../src/services/services';
import { createFakeAppLifecycle, type FakeAppLifecycle } from '../../test/fakes/fakeAppLifecycle';
import {
  createFakeDeviceContacts,
  type FakeDeviceContacts,
} from '../../test/fakes/fakeDeviceContacts';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from '../../test/fakes/fakeNotificationScheduler';
import { createSampleDeviceContacts } from '../datasets/createSampleDeviceContacts';
import { createBrowserFilePicker, createBrowserFileSharing } from './browserFileExchange';
import { createBrowserPhotoEncoder, createBrowserPhotoPicker } from './browserPhotos';
import { createBrowserFileStorage, createBrowserKeyValueStorage } from './browserStorage';
import { PersistentMap } from './PersistentMap';
import type { PreviewOptions } from './previewOptions';
import { seedDataset } from './seedDataset';

/** How long the stand-in for the phone's dialer keeps the app in the background. */
const HANDOVER_DURATION_MS = 600;

export interface BrowserServices extends Services {
  appLifecycle: FakeAppLifecycle;
  deviceContacts: FakeDeviceContacts;
  notificationScheduler: FakeNotificationScheduler;
}

declare global {
  interface Window {
    keeperServices: BrowserServices;
  }
}

export async function createBrowserServices({
  dataset,
  today,
}: PreviewOptions): Promise<BrowserServices> {
  const values = dataset ? new Map<string, string>() : await PersistentMap.open<string>('values');
  const files = dataset
    ? new Map<string, Uint8Array>()
    : await PersistentMap.open<Uint8Array>('files');
  const fileStorage = createBrowserFileStorage(files);
  const clock = createBrowserClock(today);
  const appLifecycle = createFakeAppLifecycle();
  document.addEventListener('visibilitychange', () =>
    appLifecycle.emitState(document.hidden ? 'background' : 'foreground'),
  );

  async function simulateHandover(): Promise<void> {
    appLifecycle.emitState('background');
    setTimeout(() => appLifecycle.emitState('foreground'), HANDOVER_DURATION_MS);
  }

  const services: BrowserServices = {
    appLifecycle,
    clock,
    deviceContacts: Object.assign(createFakeDeviceContacts(), {
      contacts: createSampleDeviceContacts(),
    }),
    filePicker: createBrowserFilePicker(fileStorage),
    fileSharing: createBrowserFileSharing(fileStorage),
    fileStorage,
    haptics: { playFeedback() {} },
    idGenerator: { createId: () => crypto.randomUUID() },
    keyValueStorage: createBrowserKeyValueStorage(values),
    linkOpener: { openUrl: simulateHandover, openSettings: simulateHandover },
    localization: {
      getPreferences: () => ({
        languageTag: navigator.language,
        uses24HourClock: !navigator.language.startsWith('en'),
        distanceUnit: navigator.language === 'en-US' ? 'mile' : 'kilometer',
        firstWeekday: navigator.language === 'en-US' ? 0 : 1,
      }),
    },
    notificationScheduler: createFakeNotificationScheduler(clock),
    photoEncoder: createBrowserPhotoEncoder(fileStorage),
    photoPicker: createBrowserPhotoPicker(),
    systemUi: { hideSplashScreen() {}, setColorScheme() {}, setBackgroundColor() {} },
  };
  if (dataset) await seedDataset(services, dataset, toCalendarDate(clock.getNow()));
  return services;
}

/** With `today`, the clock starts at 9:41 on that day and runs from there. */
function createBrowserClock(today: string | null): Clock {
  const offsetMs = today ? new Date(`${today}T09:41`).getTime() - Date.now() : 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}

import type { Services } from '../services/services';
import { createExpoSdkServices } from './createExpoSdkServices';
import { createDeviceNotificationScheduler } from './notifications/createDeviceNotificationScheduler';

/** Call it once, outside React: a notification event can start the app without rendering it. */
export function createDeviceServices(): Services {
  const services = createExpoSdkServices();
  const notificationScheduler = createDeviceNotificationScheduler(services.keyValueStorage);
  return { ...services, notificationScheduler };
}

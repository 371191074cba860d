import { Alert } from 'react-native';

import { createExpoSdkServices } from '../../src/platform/createExpoSdkServices';
import { holdSplashScreen } from '../../src/platform/deviceSystemUi';
import type { Services } from '../../src/services/services';
import { createFakeNotificationScheduler } from '../../test/fakes/fakeNotificationScheduler';

/**
 * Returns the device services for Expo Go, which lacks react-native-notify-kit. Its stand-in keeps
 * the schedule in memory, delivers nothing later, and shows an immediate notification as an alert.
 */
export function createExpoGoServices(): Services {
  holdSplashScreen();
  const services = createExpoSdkServices();
  const notificationScheduler = createFakeNotificationScheduler(services.clock);
  notificationScheduler.showNow = async ({ title, body }) => Alert.alert(title, body);
  return { ...services, notificationScheduler };
}

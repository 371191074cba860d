import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import type { FakeServices } from '../fakes/fakeServices';
import { advanceTime } from './renderApp';

/** Sets the clock and brings the app to the foreground. */
export async function resumeAppAt({ clock, appLifecycle }: FakeServices, now: Date) {
  clock.now = now;
  await act(() => appLifecycle.emitState('foreground'));
  await advanceTime(0);
}

export async function tapNotification(
  { notificationScheduler }: FakeServices,
  personId: string | null,
) {
  await act(() => notificationScheduler.emitTap(personId));
  await advanceTime(0);
}

export async function pressAndroidBackButton() {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

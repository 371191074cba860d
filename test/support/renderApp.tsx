import { act, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { type AppRecords, createAppData } from '../../src/domain/data/appData';
import type { DeviceState } from '../../src/domain/settings/deviceState';
import { DEFAULT_DEVICE_STATE } from '../../src/domain/settings/deviceState';
import { writeAppData } from '../../src/store/persistence/writeAppData';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';

interface RenderOptions extends Partial<AppRecords> {
  services?: FakeServices;
  deviceState?: Partial<DeviceState>;
}

/** Stores the given records, if any, starts the whole app and waits for its first screen. */
export async function renderApp(options: RenderOptions = {}) {
  const { services = createFakeServices(), ...storedOptions } = options;
  if (Object.keys(storedOptions).length > 0) {
    const deviceState = { ...DEFAULT_DEVICE_STATE, ...storedOptions.deviceState };
    await writeAppData(services.keyValueStorage, createAppData(storedOptions), deviceState);
  }
  await render(<App services={services} />);
  await screen.findAllByRole('heading');
  await advanceTime(0);
  return services;
}

/** Lets pending writes finish, ends the app, and starts it again on the same storage. */
export async function restartApp(services: FakeServices) {
  await advanceTime(1000);
  await screen.unmount();
  await renderApp({ services });
}

/** Advances the timers. It does not move `services.clock`. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

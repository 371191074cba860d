import { proxy, ref } from 'valtio';

import { EMPTY_APP_DATA } from '../domain/data/appData';
import { toCalendarDate } from '../domain/dates/calendarDate';
import { DEFAULT_DEVICE_STATE } from '../domain/settings/deviceState';
import type { Services } from '../services/services';
import { createPersistenceState } from './persistence/persistenceState';
import type { Store, StoreState } from './store';

export function createStore(services: Services): Store {
  const state = proxy<StoreState>({
    loadStatus: 'loading',
    data: ref(EMPTY_APP_DATA),
    deviceState: ref(DEFAULT_DEVICE_STATE),
    hasWriteFailed: false,
    today: toCalendarDate(services.clock.getNow()),
    timeZone: services.clock.getTimeZone(),
    toasts: ref([]),
  });
  return { state, services, persistence: createPersistenceState() };
}

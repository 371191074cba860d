import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import { subscribe } from 'valtio';

import type { AppData } from '../domain/data/appData';
import type { CalendarDate } from '../domain/dates/calendarDate';
import type { Store, StoreState } from './store';

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  const store = use(StoreContext);
  if (!store) throw new Error('useStore requires a StoreContext provider');
  return store;
}

/**
 * Re-renders when the selected value changes identity. `selectValue` must return a primitive or an
 * existing object; derive new objects from its result with `useMemo`.
 */
export function useStoreState<Value>(selectValue: (state: StoreState) => Value): Value {
  const { state } = useStore();
  const subscribeToState = useCallback(
    (listener: () => void) => subscribe(state, listener, true),
    [state],
  );
  return useSyncExternalStore(subscribeToState, () => selectValue(state));
}

export function useAppData(): AppData {
  return useStoreState((state) => state.data);
}

export function useToday(): CalendarDate {
  return useStoreState((state) => state.today);
}

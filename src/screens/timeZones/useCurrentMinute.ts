import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { useStore } from '../../store/storeContext';

const MINUTE_MS = 60_000;

/** Returns the start of the current minute, and re-renders when the next one begins. */
export function useCurrentMinute(): Date {
  const { clock, appLifecycle } = useStore().services;
  const subscribe = useCallback(
    (listener: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function scheduleUpdate(): void {
        timer = setTimeout(notifyListener, MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS));
      }
      function notifyListener(): void {
        clearTimeout(timer);
        scheduleUpdate();
        listener();
      }
      scheduleUpdate();
      // Timers are suspended in the background.
      const unsubscribe = appLifecycle.subscribe(notifyListener);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, appLifecycle],
  );
  const minuteCount = useSyncExternalStore(subscribe, () =>
    Math.floor(clock.getNow().getTime() / MINUTE_MS),
  );
  return useMemo(() => new Date(minuteCount * MINUTE_MS), [minuteCount]);
}

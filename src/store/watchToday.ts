import { toCalendarDate } from '../domain/dates/calendarDate';
import type { Store } from './store';

const MINUTE_MS = 60_000;

/**
 * Keeps `today` and `timeZone` current. It checks on foreground and at the start of each minute,
 * which covers midnight, a time zone change and a manual clock change. Returns a stop function.
 */
export function watchToday({ state, services }: Store): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshToday(): void {
    const now = services.clock.getNow();
    state.today = toCalendarDate(now);
    state.timeZone = services.clock.getTimeZone();
    clearTimeout(timer);
    timer = setTimeout(refreshToday, MINUTE_MS - (now.getTime() % MINUTE_MS));
  }

  refreshToday();
  const unsubscribe = services.appLifecycle.subscribe((lifecycleState) => {
    if (lifecycleState === 'foreground') refreshToday();
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

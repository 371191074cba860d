import { trackUnexportedChanges } from './backup/trackUnexportedChanges';
import { startNotificationSync } from './notifications/startNotificationSync';
import { startPersistence } from './persistence/startPersistence';
import type { Store } from './store';
import { watchPeopleIndexes } from './watchPeopleIndexes';
import { watchToday } from './watchToday';

/** Loads the data and starts every background subscription. Returns a function that stops them. */
export function startStore(store: Store): () => void {
  const stopFunctions = [
    watchToday(store),
    startPersistence(store),
    trackUnexportedChanges(store),
    startNotificationSync(store),
    watchPeopleIndexes(store),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

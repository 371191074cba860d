import { getSnoozeEndDate, type SnoozeDuration } from '../../domain/today/snoozeDuration';
import type { Store } from '../store';
import { describePeople, updatePeople } from './people';

export function snoozePerson(store: Store, personId: string, duration: SnoozeDuration): void {
  const snoozedUntil = getSnoozeEndDate(duration, store.state.today);
  const message = `${describePeople(store, [personId])} snoozed for a ${duration}`;
  updatePeople(store, [personId], () => ({ snoozedUntil }), message);
  store.services.haptics.playFeedback('selection');
}

export function endSnooze(store: Store, personId: string): void {
  updatePeople(store, [personId], () => ({ snoozedUntil: null }), 'Snooze ended');
}

import type { ContactAttempt } from '../../domain/contact/contactAttempt';
import type { ContactChannel } from '../../domain/contact/createContactUrl';
import type { MomentFields } from '../../domain/moments/moment';
import { addMoments } from '../actions/moments';
import type { Store } from '../store';

const MOMENT_FIELDS: Record<ContactChannel, Pick<MomentFields, 'kind' | 'title'>> = {
  call: { kind: 'Call', title: 'Phone call' },
  message: { kind: 'Message', title: 'Sent a message' },
  email: { kind: 'Message', title: 'Sent an email' },
};

/** Adds a moment dated on the day of the attempt, which may precede today. */
export function logContactAttempt(
  store: Store,
  { personId, channel, date }: ContactAttempt,
  note: string | null,
): void {
  const fields = { ...MOMENT_FIELDS[channel], date, note };
  addMoments(store, [personId], fields, 'Added to the timeline');
}

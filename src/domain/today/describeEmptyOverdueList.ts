import { formatDueStatus } from '../formatting/durations';
import { formatPersonCount } from '../formatting/formatCount';
import { getShortName } from '../people/names';
import type { ContactLists } from './buildContactLists';

interface EmptyListText {
  title: string;
  message: string;
}

/** Returns what Today says when nobody is overdue. */
export function describeEmptyOverdueList(lists: ContactLists): EmptyListText {
  const { contactedTodayCount, snoozedCount, nextDuePerson, hasContactReminders } = lists;
  if (!hasContactReminders) {
    return {
      title: 'Nobody to catch up with',
      message:
        'Choose how often you’d like to talk to someone, and they’ll show up here when it’s time.',
    };
  }
  const sentences: string[] = [];
  if (contactedTodayCount > 0) {
    sentences.push(`You made time for ${formatPersonCount(contactedTodayCount)} today.`);
  }
  if (snoozedCount > 0) {
    sentences.push(`${formatPersonCount(snoozedCount)} snoozed for later.`);
  }
  if (nextDuePerson) {
    const { person, daysUntilDue } = nextDuePerson;
    sentences.push(`Next up is ${getShortName(person)}, ${formatDueStatus(daysUntilDue)}.`);
  }
  return { title: 'You’re all caught up', message: sentences.join(' ') || 'Enjoy your day.' };
}

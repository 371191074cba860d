import type { Circle } from '../circles/circle';
import type { AppData } from '../data/appData';
import type { Person } from '../people/person';

export interface ContactInterval {
  /** `null` means "No reminders". */
  days: number | null;
  source: 'person' | 'default' | Circle;
}

type IntervalFields = Pick<
  Person,
  'contactIntervalDays' | 'isContactReminderDisabled' | 'circleIds'
>;

/**
 * Precedence: the person's own setting, the shortest interval among their circles, a circle's
 * "No reminders", the default.
 */
export function getContactInterval(
  person: IntervalFields,
  { circles, settings }: Pick<AppData, 'circles' | 'settings'>,
): ContactInterval {
  if (person.isContactReminderDisabled) return { days: null, source: 'person' };
  if (person.contactIntervalDays !== null) {
    return { days: person.contactIntervalDays, source: 'person' };
  }

  let shortest: { days: number; source: Circle } | undefined;
  let disabledCircle: Circle | undefined;
  for (const circle of circles) {
    if (!person.circleIds.includes(circle.id)) continue;
    const days = circle.contactIntervalDays;
    if (circle.isContactReminderDisabled) disabledCircle ??= circle;
    else if (days !== null && (!shortest || days < shortest.days)) {
      shortest = { days, source: circle };
    }
  }
  if (shortest) return shortest;
  if (disabledCircle) return { days: null, source: disabledCircle };
  return { days: settings.defaultContactIntervalDays, source: 'default' };
}

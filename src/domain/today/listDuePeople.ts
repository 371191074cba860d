import { getContactInterval } from '../contact/contactInterval';
import { getLastContactDate, getReferenceDate, isPersonSnoozed } from '../contact/contactStatus';
import { type AppData, getMoments } from '../data/appData';
import { type CalendarDate, toDayNumber } from '../dates/calendarDate';
import type { Moment } from '../moments/moment';
import type { Person } from '../people/person';
import { listActivePeople } from './listActivePeople';

/** A person who gets contact reminders. */
export interface DuePerson {
  person: Person;
  moments: readonly Moment[];
  lastContactDate: CalendarDate | null;
  /** Negative when overdue. */
  daysUntilDue: number;
  isSnoozed: boolean;
}

interface DuePeopleCache {
  today: CalendarDate;
  circles: AppData['circles'];
  /** `null` for a person without reminders. */
  entries: WeakMap<Person, DuePerson | null>;
}

const cachesBySettings = new WeakMap<AppData['settings'], DuePeopleCache>();

/**
 * Gives the same results as `getContactStatus` for everyone who gets reminders, in no particular
 * order. An entry is reused, with its identity, until its person or their moments change.
 */
export function listDuePeople(data: AppData, today: CalendarDate): DuePerson[] {
  const { entries } = getCache(data, today);
  const todayNumber = toDayNumber(today);
  const intervalSources = {
    settings: data.settings,
    circles: data.circles.filter(
      (circle) => circle.isContactReminderDisabled || circle.contactIntervalDays !== null,
    ),
  };

  function createEntry(person: Person): DuePerson | null {
    const { days } = getContactInterval(person, intervalSources);
    if (days === null || person.isDeceased) return null;
    const moments = getMoments(data, person.id);
    const lastContactDate = getLastContactDate(person, moments, today);
    const daysUntilDue =
      toDayNumber(getReferenceDate(person, lastContactDate)) + days - todayNumber;
    return {
      person,
      moments,
      lastContactDate,
      daysUntilDue,
      isSnoozed: isPersonSnoozed(person, today),
    };
  }

  const duePeople: DuePerson[] = [];
  for (const person of listActivePeople(data)) {
    let entry = entries.get(person);
    if (entry === undefined || (entry && entry.moments !== getMoments(data, person.id))) {
      entry = createEntry(person);
      entries.set(person, entry);
    }
    if (entry) duePeople.push(entry);
  }
  return duePeople;
}

function getCache({ settings, circles }: AppData, today: CalendarDate): DuePeopleCache {
  let cache = cachesBySettings.get(settings);
  if (cache?.today !== today || cache.circles !== circles) {
    cache = { today, circles, entries: new WeakMap() };
    cachesBySettings.set(settings, cache);
  }
  return cache;
}

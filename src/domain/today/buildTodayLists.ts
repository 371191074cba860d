import { getLastContactDate } from '../contact/contactStatus';
import { type AppData, getMoments } from '../data/appData';
import { addDays, type CalendarDate } from '../dates/calendarDate';
import { compareByDateAndName } from '../events/compareByDateAndName';
import { isCelebratedBirthday } from '../events/describeEvent';
import { listEvents, type PersonEvent } from '../events/listEvents';
import type { Person } from '../people/person';
import { buildContactLists, type ContactLists } from './buildContactLists';
import { listActivePeople } from './listActivePeople';
import { type DueFollowUp, listDueFollowUps } from './listDueFollowUps';
import { createRankedList, type RankedList } from './rankedList';

const MISSED_BIRTHDAY_DAY_COUNT = 3;
const COLLAPSED_EVENT_COUNT = 5;
const COLLAPSED_TASK_COUNT = 3;

export interface TodayLists extends ContactLists {
  /** Birthdays of living people first, then the other events, each by name. */
  todayEvents: RankedList<PersonEvent>;
  /** Oldest first, because those leave the list first. */
  missedBirthdays: RankedList<PersonEvent>;
  /** Oldest first. */
  dueFollowUps: RankedList<DueFollowUp>;
  /** From tomorrow through the upcoming window, by date and then by name. */
  upcomingEvents: RankedList<PersonEvent>;
}

/** The lists that do not depend on moments. */
interface DatedLists extends Pick<TodayLists, 'todayEvents' | 'dueFollowUps' | 'upcomingEvents'> {
  today: CalendarDate;
  windowDays: number;
  pastBirthdays: readonly PersonEvent[];
}

const datedListsCache = new WeakMap<AppData['people'], DatedLists>();

/** Returns everything that Today shows. Archived people are in none of the lists. */
export function buildTodayLists(data: AppData, today: CalendarDate): TodayLists {
  const { todayEvents, dueFollowUps, upcomingEvents, pastBirthdays } = getDatedLists(data, today);
  const missedBirthdays = pastBirthdays.filter(({ person, date }) => {
    const lastContactDate = getLastContactDate(person, getMoments(data, person.id), today);
    return lastContactDate === null || lastContactDate < date;
  });
  return {
    todayEvents,
    missedBirthdays: createRankedList(missedBirthdays, compareByDateAndName, COLLAPSED_TASK_COUNT),
    dueFollowUps,
    upcomingEvents,
    ...buildContactLists(data, today),
  };
}

function getDatedLists(data: AppData, today: CalendarDate): DatedLists {
  const windowDays = data.settings.upcomingWindowDays;
  let lists = datedListsCache.get(data.people);
  if (lists?.today !== today || lists.windowDays !== windowDays) {
    lists = buildDatedLists(listActivePeople(data), today, windowDays);
    datedListsCache.set(data.people, lists);
  }
  return lists;
}

function buildDatedLists(
  people: readonly Person[],
  today: CalendarDate,
  windowDays: number,
): DatedLists {
  const startDate = addDays(today, -MISSED_BIRTHDAY_DAY_COUNT);
  const events = listEvents(people, startDate, addDays(today, windowDays));
  const todayEvents = events.filter(({ date }) => date === today);
  const upcomingEvents = events.filter(({ date }) => date > today);
  const dueFollowUps = listDueFollowUps(people, today);
  return {
    today,
    windowDays,
    pastBirthdays: events.filter((event) => event.date < today && isCelebratedBirthday(event)),
    todayEvents: createRankedList(todayEvents, compareTodayEvents, COLLAPSED_EVENT_COUNT),
    dueFollowUps: createRankedList(dueFollowUps, compareByDateAndName, COLLAPSED_TASK_COUNT),
    upcomingEvents: createRankedList(upcomingEvents, compareByDateAndName, COLLAPSED_EVENT_COUNT),
  };
}

function compareTodayEvents(first: PersonEvent, second: PersonEvent): number {
  const rankDifference = Number(isCelebratedBirthday(second)) - Number(isCelebratedBirthday(first));
  return rankDifference || compareByDateAndName(first, second);
}

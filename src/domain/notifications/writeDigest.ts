import type { CalendarDate } from '../dates/calendarDate';
import type { PersonEvent } from '../events/listEvents';
import { formatDaysUntil } from '../formatting/durations';
import { formatCount, formatPersonCount } from '../formatting/formatCount';
import type { Person } from '../people/person';
import type { Settings } from '../settings/settings';
import { type DailyReminders, listRemindedPeople } from './groupRemindersByDate';

/** About as many lines as an expanded notification shows. */
const MAX_LINE_COUNT = 10;
const MAX_OVERDUE_NAME_COUNT = 3;

export interface Digest {
  date: CalendarDate;
  title: string;
  body: string;
  /** The only person whom the digest is about, or `null` when there are several. */
  personId: string | null;
}

type DigestSettings = Pick<Settings, 'advanceNoticeDays' | 'areNotificationNamesHidden'>;

/** The title is the most important reminder, and the body holds the rest, one per line. */
export function writeDigest(day: DailyReminders, settings: DigestSettings): Digest {
  const noticeText = formatDaysUntil(settings.advanceNoticeDays);
  const [title = '', ...bodyLines] = settings.areNotificationNamesHidden
    ? listAnonymousLines(day, noticeText)
    : limitLines(listNamedLines(day, noticeText));
  const [firstPerson, ...otherPeople] = listRemindedPeople(day);
  const isAboutOnePerson = otherPeople.every((person) => person === firstPerson);
  const personId = isAboutOnePerson ? (firstPerson?.id ?? null) : null;
  const tapHint = personId === null ? 'Tap to open Today.' : 'Tap to open their profile.';
  return { date: day.date, title, body: bodyLines.join('\n') || tapHint, personId };
}

function listNamedLines(day: DailyReminders, noticeText: string): string[] {
  return [
    ...day.birthdays.concat(day.importantDates).map((event) => describeOccurrence(event, 'today')),
    ...day.followUps.map(({ person, text }) => `${person.name}: ${text}`),
    ...day.advanceNotices.map((event) => describeOccurrence(event, noticeText)),
    ...(day.newlyOverduePeople.length > 0
      ? [`Time to catch up with ${joinNames(day.newlyOverduePeople)}`]
      : []),
  ];
}

/** Holds counts only, because labels and follow-ups can contain names too. */
function listAnonymousLines(day: DailyReminders, noticeText: string): string[] {
  const lineWriters: [count: number, writeLine: (count: number) => string][] = [
    [day.birthdays.length, (count) => `${formatCount(count, 'birthday')} today`],
    [day.importantDates.length, (count) => `${formatCount(count, 'important date')} today`],
    [day.followUps.length, (count) => `${formatCount(count, 'follow-up')} due`],
    [day.advanceNotices.length, (count) => `${formatCount(count, 'date')} coming up ${noticeText}`],
    [day.newlyOverduePeople.length, (count) => `${formatPersonCount(count)} to catch up with`],
  ];
  return lineWriters.flatMap(([count, writeLine]) => (count > 0 ? writeLine(count) : []));
}

function describeOccurrence({ person, label, age }: PersonEvent, dayText: string): string {
  if (label !== null) return `${person.name}: ${label} ${dayText}`;
  if (person.isDeceased) {
    return `${person.name} would have ${age ? `turned ${age}` : 'had a birthday'} ${dayText}`;
  }
  return age ? `${person.name} turns ${age} ${dayText}` : `${person.name}’s birthday is ${dayText}`;
}

/** "Ana", "Ana, Ben and Cai", "Ana, Ben and 4 others". */
function joinNames(people: readonly Person[]): string {
  const isShortened = people.length > MAX_OVERDUE_NAME_COUNT;
  const nameCount = isShortened ? MAX_OVERDUE_NAME_COUNT - 1 : people.length;
  const parts = people.slice(0, nameCount).map(({ name }) => name);
  if (isShortened) parts.push(formatCount(people.length - nameCount, 'other'));
  const lastPart = parts.pop() ?? '';
  return parts.length > 0 ? `${parts.join(', ')} and ${lastPart}` : lastPart;
}

function limitLines(lines: string[]): string[] {
  if (lines.length <= MAX_LINE_COUNT) return lines;
  const keptLines = lines.slice(0, MAX_LINE_COUNT - 1);
  return [...keptLines, `and ${lines.length - keptLines.length} more`];
}

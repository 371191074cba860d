import type { CalendarDate } from '../dates/calendarDate';
import type { Moment } from '../moments/moment';
import type { ImportantDate } from '../people/person';

const PLANNED_GROUP_TITLE = 'Planned';

interface EntryLayout {
  key: string;
  date: CalendarDate;
  isPlanned: boolean;
  isLastInGroup: boolean;
}

type TimelineEntry = EntryLayout &
  ({ type: 'moment'; moment: Moment } | { type: 'importantDate'; importantDate: ImportantDate });

export type TimelineItem = TimelineEntry | { type: 'heading'; key: string; title: string };

/**
 * Returns the rows of a timeline, newest first: what is dated after `today` under one heading, and
 * the rest under its year. `moments` must be ordered by `compareMoments`.
 */
export function listTimelineItems(
  moments: readonly Moment[],
  importantDates: readonly ImportantDate[],
  today: CalendarDate,
): TimelineItem[] {
  const items: TimelineItem[] = [];
  let groupTitle: string | undefined;
  let previousEntry: TimelineEntry | undefined;

  for (const record of mergeByDate(moments, importantDates)) {
    const entry = createEntry(record, record.date > today);
    const title = entry.isPlanned ? PLANNED_GROUP_TITLE : entry.date.slice(0, 4);
    if (title !== groupTitle) items.push({ type: 'heading', key: `heading:${title}`, title });
    else if (previousEntry) previousEntry.isLastInGroup = false;
    items.push(entry);
    groupTitle = title;
    previousEntry = entry;
  }
  return items;
}

/** An important date follows the moments of its day. */
function mergeByDate(
  moments: readonly Moment[],
  importantDates: readonly ImportantDate[],
): (Moment | ImportantDate)[] {
  const records: (Moment | ImportantDate)[] = [...moments];
  for (const importantDate of importantDates) {
    const index = records.findIndex(({ date }) => date < importantDate.date);
    records.splice(index === -1 ? records.length : index, 0, importantDate);
  }
  return records;
}

function createEntry(record: Moment | ImportantDate, isPlanned: boolean): TimelineEntry {
  const { id, date } = record;
  const isLastInGroup = true;
  return 'kind' in record
    ? { type: 'moment', moment: record, key: `moment:${id}`, date, isPlanned, isLastInGroup }
    : {
        type: 'importantDate',
        importantDate: record,
        key: `date:${id}`,
        date,
        isPlanned,
        isLastInGroup,
      };
}

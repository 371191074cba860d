import type { CalendarDate } from '../dates/calendarDate';
import type { Moment } from '../moments/moment';

/** Returns whether "Talked today" was recorded on `date`. */
export function hasContactMoment(moments: readonly Moment[], date: CalendarDate): boolean {
  return moments.some((moment) => moment.kind === 'Contact' && moment.date === date);
}

import type { CalendarDate } from '../dates/calendarDate';
import type { Moment, MomentFields } from '../moments/moment';
import type { Trip } from './trip';

/** "We met" logs a Meeting dated today, or dated on the last day of a trip that has ended. */
export function createMeetingFields(trip: Trip, today: CalendarDate): MomentFields {
  return {
    kind: 'Meeting',
    date: getMeetingDate(trip, today),
    title: today < trip.startDate ? 'Met up' : `Met in ${trip.city}`,
    note: null,
  };
}

/** Finds the newest Meeting during the stay so far. Before the trip, only today's counts. */
export function findTripMeeting(
  trip: Trip,
  moments: readonly Moment[],
  today: CalendarDate,
): Moment | undefined {
  const firstDate = today < trip.startDate ? today : trip.startDate;
  const lastDate = getMeetingDate(trip, today);
  return moments.find(
    ({ kind, date }) => kind === 'Meeting' && date >= firstDate && date <= lastDate,
  );
}

function getMeetingDate(trip: Trip, today: CalendarDate): CalendarDate {
  return today > trip.endDate ? trip.endDate : today;
}

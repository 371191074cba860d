import { type CalendarDate, countDaysBetween } from '../dates/calendarDate';
import type { Trip } from './trip';

/** Today shows a trip from this many days before it starts. */
const TRIP_NOTICE_DAYS = 7;

/** Lists trips that have not ended, soonest first. A trip in progress counts as upcoming. */
export function listUpcomingTrips(trips: readonly Trip[], today: CalendarDate): Trip[] {
  return trips.filter(({ endDate }) => endDate >= today).sort(compareTrips);
}

/** Lists trips that have ended, most recent first. */
export function listPastTrips(trips: readonly Trip[], today: CalendarDate): Trip[] {
  return trips
    .filter(({ endDate }) => endDate < today)
    .sort(compareTrips)
    .reverse();
}

export function findNextTrip(trips: readonly Trip[], today: CalendarDate): Trip | undefined {
  return listUpcomingTrips(trips, today)[0];
}

/** Returns the next trip if it is in progress or starts within `TRIP_NOTICE_DAYS`. */
export function findImminentTrip(trips: readonly Trip[], today: CalendarDate): Trip | undefined {
  const trip = findNextTrip(trips, today);
  return trip && countDaysBetween(today, trip.startDate) <= TRIP_NOTICE_DAYS ? trip : undefined;
}

function compareTrips(first: Trip, second: Trip): number {
  return (
    countDaysBetween(second.startDate, first.startDate) ||
    countDaysBetween(second.endDate, first.endDate)
  );
}

import { type AppData, getMoments } from '../data/appData';
import type { CalendarDate } from '../dates/calendarDate';
import { getDistanceKm } from '../locations/distance';
import { isSameCity, type ResolvedLocation, resolveLocation } from '../locations/resolveLocation';
import type { Person } from '../people/person';
import { compareNames } from '../text/compareNames';
import type { Trip } from './trip';
import { findTripMeeting } from './tripMeetings';

export const NEARBY_RADIUS_KM = 150;

export interface TripContact {
  person: Person;
  /** The newest Meeting that is not in the future. */
  lastMeetingDate: CalendarDate | null;
  /** The date of the Meeting that counts for this trip. */
  tripMeetingDate: CalendarDate | null;
  /** From the destination. Set only for people who live nearby. */
  distanceKm: number | null;
}

export interface TripPlan {
  /** Longest since the last meeting first. People with no recorded meeting lead. */
  residents: TripContact[];
  /** People whose city, or the trip's, has an ambiguous name that may mean the same city. */
  possibleResidents: TripContact[];
  /** Within `NEARBY_RADIUS_KM` in any country, nearest first. */
  nearby: TripContact[];
}

/** Lists the people to see on `trip`. Archived people and people who have died are left out. */
export function planTrip(trip: Trip, data: AppData, today: CalendarDate): TripPlan {
  const destination = resolveLocation(trip);
  const plan: TripPlan = { residents: [], possibleResidents: [], nearby: [] };

  function createContact(person: Person, distanceKm: number | null): TripContact {
    const moments = getMoments(data, person.id);
    const lastMeeting = moments.find(({ kind, date }) => kind === 'Meeting' && date <= today);
    return {
      person,
      lastMeetingDate: lastMeeting?.date ?? null,
      tripMeetingDate: findTripMeeting(trip, moments, today)?.date ?? null,
      distanceKm,
    };
  }

  for (const person of data.people.values()) {
    if (person.isArchived || person.isDeceased || person.city === null) continue;
    const location = resolveLocation(person);
    if (isSameCity(location, destination)) {
      plan.residents.push(createContact(person, null));
    } else if (location.city && destination.city) {
      const distanceKm = getDistanceKm(destination.city, location.city);
      if (distanceKm <= NEARBY_RADIUS_KM) plan.nearby.push(createContact(person, distanceKm));
    } else if (haveCommonCandidate(location, destination)) {
      plan.possibleResidents.push(createContact(person, null));
    }
  }

  plan.residents.sort(compareContacts);
  plan.possibleResidents.sort(compareContacts);
  plan.nearby.sort(compareContacts);
  return plan;
}

/** Returns the people who are known to be in reach: residents, then those nearby. */
export function listPeopleToSee({ residents, nearby }: TripPlan): Person[] {
  return [...residents, ...nearby].map(({ person }) => person);
}

function haveCommonCandidate(first: ResolvedLocation, second: ResolvedLocation): boolean {
  return first.candidates.some((city) => second.candidates.includes(city));
}

function compareContacts(first: TripContact, second: TripContact): number {
  if (first.distanceKm !== second.distanceKm) {
    return (first.distanceKm ?? 0) - (second.distanceKm ?? 0);
  }
  if (first.lastMeetingDate !== second.lastMeetingDate) {
    return (first.lastMeetingDate ?? '') < (second.lastMeetingDate ?? '') ? -1 : 1;
  }
  return compareNames(first.person.name, second.person.name);
}

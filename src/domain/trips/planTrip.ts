import { type AppData, getMoments } from '../data/appData';
import type { CalendarDate } from '../dates/calendarDate';
import type { PersonEvent } from '../events/listEvents';
import type { Person } from '../people/person';
import { compareNames } from '../text/compareNames';
import { findPeopleAround, listPeopleToSee } from './findPeopleAround';
import { listTripEvents } from './listTripEvents';
import type { Trip } from './trip';
import { findTripMeeting } from './tripMeetings';

export interface TripContact {
  person: Person;
  /** The newest Meeting up to today, apart from this trip's, so that "We met" moves no row. */
  lastMeetingDate: CalendarDate | null;
  /** The date of the Meeting that counts for this trip. */
  tripMeetingDate: CalendarDate | null;
  /** From the destination. Set only for people who live nearby. */
  distanceKm: number | null;
}

export interface TripPlan {
  /** Longest since the last meeting first. People with no recorded meeting lead. */
  residents: TripContact[];
  possibleResidents: TripContact[];
  /** Nearest first. */
  nearby: TripContact[];
  /** Of residents and of people nearby. */
  events: PersonEvent[];
}

export function planTrip(trip: Trip, data: AppData, today: CalendarDate): TripPlan {
  function createContact(person: Person, distanceKm: number | null): TripContact {
    const moments = getMoments(data, person.id);
    const tripMeeting = findTripMeeting(trip, moments, today);
    const lastMeeting = moments.find(
      (moment) => moment.kind === 'Meeting' && moment.date <= today && moment !== tripMeeting,
    );
    return {
      person,
      lastMeetingDate: lastMeeting?.date ?? null,
      tripMeetingDate: tripMeeting?.date ?? null,
      distanceKm,
    };
  }

  function listContacts(people: Person[]): TripContact[] {
    return people.map((person) => createContact(person, null)).sort(compareContacts);
  }

  const peopleAround = findPeopleAround(trip, data.people);
  return {
    residents: listContacts(peopleAround.residents),
    possibleResidents: listContacts(peopleAround.possibleResidents),
    nearby: peopleAround.nearby
      .map(({ person, distanceKm }) => createContact(person, distanceKm))
      .sort(compareContacts),
    events: listTripEvents(trip, listPeopleToSee(peopleAround)),
  };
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

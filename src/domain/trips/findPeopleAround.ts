import type { AppData } from '../data/appData';
import { getDistanceKm } from '../locations/distance';
import { getLocationGroups } from '../locations/getLocationGroups';
import {
  isSameCity,
  type LocationText,
  type ResolvedLocation,
  resolveLocation,
} from '../locations/resolveLocation';
import type { Person } from '../people/person';

const NEARBY_RADIUS_KM = 150;

interface PeopleAround {
  residents: Person[];
  /** People whose city, or the destination, has an ambiguous name that may mean the same city. */
  possibleResidents: Person[];
  /** Within `NEARBY_RADIUS_KM`, in any country. */
  nearby: { person: Person; distanceKm: number }[];
}

/** Archived people and people who have died are left out. The lists are unordered. */
export function findPeopleAround(text: LocationText, people: AppData['people']): PeopleAround {
  const destination = resolveLocation(text);
  const result: PeopleAround = { residents: [], possibleResidents: [], nearby: [] };

  for (const group of getLocationGroups(people).flatMap(({ cities }) => cities)) {
    const { location } = group;
    if (isSameCity(location, destination)) {
      result.residents.push(...group.people.filter(isLiving));
    } else if (location.city && destination.city) {
      const distanceKm = getDistanceKm(destination.city, location.city);
      if (distanceKm > NEARBY_RADIUS_KM) continue;
      result.nearby.push(
        ...group.people.filter(isLiving).map((person) => ({ person, distanceKm })),
      );
    } else if (haveCommonCandidate(location, destination)) {
      result.possibleResidents.push(...group.people.filter(isLiving));
    }
  }
  return result;
}

/** Returns the people who are known to be within reach: residents, then those nearby. */
export function listPeopleToSee({ residents, nearby }: PeopleAround): Person[] {
  return [...residents, ...nearby.map(({ person }) => person)];
}

function isLiving(person: Person): boolean {
  return !person.isDeceased;
}

function haveCommonCandidate(first: ResolvedLocation, second: ResolvedLocation): boolean {
  return first.candidates.some((city) => second.candidates.includes(city));
}

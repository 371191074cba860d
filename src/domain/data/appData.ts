import { BUILT_IN_CIRCLES, type Circle } from '../circles/circle';
import { compareMoments, type Moment } from '../moments/moment';
import type { Person } from '../people/person';
import { DEFAULT_SETTINGS, type Settings } from '../settings/settings';
import type { Trip } from '../trips/trip';
import { addToGroup } from './addToGroup';

/**
 * Everything that the user has recorded. It is immutable: a change creates a new value that shares
 * every unchanged record and collection, so identity comparison finds what changed.
 */
export interface AppData {
  readonly people: ReadonlyMap<string, Person>;
  /** Each list is non-empty and ordered by `compareMoments`. */
  readonly momentsByPersonId: ReadonlyMap<string, readonly Moment[]>;
  /** Ordered by `sortOrder`. */
  readonly circles: readonly Circle[];
  readonly trips: readonly Trip[];
  readonly settings: Settings;
}

/** The same content as `AppData`, in flat lists. */
export interface AppRecords {
  people: readonly Person[];
  moments: readonly Moment[];
  circles: readonly Circle[];
  trips: readonly Trip[];
  settings: Settings;
}

const NO_MOMENTS: readonly Moment[] = [];

export const EMPTY_APP_DATA: AppData = createAppData({});

export function createAppData(records: Partial<AppRecords>): AppData {
  const { people = [], moments = [], circles = BUILT_IN_CIRCLES, trips = [] } = records;
  const momentsByPersonId = groupMomentsByPersonId(moments);
  momentsByPersonId.forEach((personMoments) => personMoments.sort(compareMoments));
  return {
    people: new Map(people.map((person) => [person.id, person])),
    momentsByPersonId,
    circles: sortCircles(circles),
    trips,
    settings: records.settings ?? DEFAULT_SETTINGS,
  };
}

export function toAppRecords(data: AppData): AppRecords {
  return {
    people: [...data.people.values()],
    moments: [...data.momentsByPersonId.values()].flat(),
    circles: data.circles,
    trips: data.trips,
    settings: data.settings,
  };
}

/** Returns the person's moments, newest first. */
export function getMoments(data: AppData, personId: string): readonly Moment[] {
  return data.momentsByPersonId.get(personId) ?? NO_MOMENTS;
}

export function groupMomentsByPersonId(moments: readonly Moment[]): Map<string, Moment[]> {
  const groups = new Map<string, Moment[]>();
  for (const moment of moments) addToGroup(groups, moment.personId, moment);
  return groups;
}

export function sortCircles(circles: readonly Circle[]): Circle[] {
  return [...circles].sort((first, second) => first.sortOrder - second.sortOrder);
}

import type { Circle } from '../../domain/circles/circle';
import { type AppData, type AppRecords, createAppData } from '../../domain/data/appData';
import { migrateRecords } from '../../domain/data/migrations';
import type { Person } from '../../domain/people/person';
import { SCHEMA_VERSION, type Settings } from '../../domain/settings/settings';
import type { Trip } from '../../domain/trips/trip';
import { joinMomentSegments, listMomentSegments, type MomentSegment } from './momentSegments';

export const COLLECTION_NAMES = ['people', 'moments', 'circles', 'trips', 'settings'] as const;

export type CollectionName = (typeof COLLECTION_NAMES)[number];
export type ByCollection<Value> = Record<CollectionName, Value>;

/** `AppData` as lists of page items. An item is a record, or in `moments` a `MomentSegment`. */
export type Collections = ByCollection<readonly object[]>;

export function mapCollections<Value>(
  getValue: (name: CollectionName) => Value,
): ByCollection<Value> {
  const entries = COLLECTION_NAMES.map((name) => [name, getValue(name)]);
  return Object.fromEntries(entries) as ByCollection<Value>;
}

export function toCollections(data: AppData): Collections {
  return {
    people: [...data.people.values()],
    moments: listMomentSegments(data),
    circles: data.circles,
    trips: data.trips,
    settings: [data.settings],
  };
}

/** Checks the structure only: the records were validated before they were stored. */
export function fromCollections(collections: Collections, schemaVersion: number): AppData {
  const [settings] = collections.settings;
  if (!settings) throw new Error('The settings collection is empty');
  if (schemaVersion !== SCHEMA_VERSION) {
    const records = { ...collections, moments: collections.moments.flat(), settings };
    return createAppData(migrateRecords(records, schemaVersion) as AppRecords);
  }
  const people = indexPeople(collections.people as readonly Person[]);
  return {
    people,
    momentsByPersonId: joinMomentSegments(collections.moments as readonly MomentSegment[], people),
    circles: collections.circles as readonly Circle[],
    trips: collections.trips as readonly Trip[],
    settings: settings as Settings,
  };
}

function indexPeople(records: readonly Person[]): Map<string, Person> {
  const people = new Map<string, Person>();
  for (const person of records) {
    if (typeof person.id !== 'string') throw new Error(`Person ${people.size} has no id`);
    people.set(person.id, person);
  }
  return people;
}

import { type CalendarDate, isValidCalendarDate } from '../../domain/dates/calendarDate';
import { isJsonObject } from '../isJsonObject';

/** A JSON object from the export. Every key is optional and can hold a value of any type. */
export type JsonObject = Readonly<Partial<Record<string, unknown>>>;

/** Returns an empty object for any other value. PHP writes an empty object as `[]`. */
export function toObject(value: unknown): JsonObject {
  return isJsonObject(value) ? value : {};
}

export function toArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

export function toText(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
}

/** Takes the date as written, because converting the timestamp to local time would move it. */
export function toDate(value: unknown): CalendarDate | null {
  const date = toText(value).slice(0, 10);
  return isValidCalendarDate(date) ? date : null;
}

/** Returns a record's `properties`, together with its `uuid` and `created_at`. */
export function getProperties(value: unknown): JsonObject {
  const { uuid, created_at, properties } = toObject(value);
  return { uuid, created_at, ...toObject(properties) };
}

/** Returns the values of the collection of `type` in a record's `data`. */
export function listCollectionValues(record: unknown, type: string): unknown[] {
  const collection = toArray(toObject(record).data)
    .map(toObject)
    .find((item) => item.type === type);
  return toArray(collection?.values);
}

/** Returns the properties of each record in the collection of `type`. */
export function listCollection(record: unknown, type: string): JsonObject[] {
  return listCollectionValues(record, type).map(getProperties);
}

export function indexByUuid(records: readonly unknown[]): Map<unknown, JsonObject> {
  return new Map(records.map(getProperties).map((properties) => [properties.uuid, properties]));
}

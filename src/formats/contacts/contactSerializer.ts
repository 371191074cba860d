import type { CalendarDate } from '../../domain/dates/calendarDate';
import type { Person } from '../../domain/people/person';

/** A person, with the values that are stored outside their record. */
export interface ExportedContact {
  person: Person;
  circleNames: string[];
  lastContactDate: CalendarDate | null;
  photoBase64: string | null;
}

/** A file is `header`, then the text of each contact, then `footer`, so it can be streamed. */
export interface ContactSerializer {
  header: string;
  serializeContact(contact: ExportedContact): string;
  footer: string;
}

export const LINE_BREAK = '\r\n';
export const KEEPER_PRODUCT_ID = '-//Keeper//Keeper//EN';

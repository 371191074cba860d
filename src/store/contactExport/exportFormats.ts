import type { AppData } from '../../domain/data/appData';
import type { Person } from '../../domain/people/person';

export const EXPORT_FORMATS = ['vCard', 'csv', 'iCalendar'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_FILE_TYPES: Record<
  ExportFormat,
  { baseName: string; extension: string; mimeType: string }
> = {
  vCard: { baseName: 'contacts', extension: 'vcf', mimeType: 'text/vcard' },
  csv: { baseName: 'contacts', extension: 'csv', mimeType: 'text/csv' },
  iCalendar: { baseName: 'dates', extension: 'ics', mimeType: 'text/calendar' },
};

/** The calendar has only people with a date, and leaves out archived people as Today does. */
export function listExportedPeople(data: AppData, format: ExportFormat): Person[] {
  const people = [...data.people.values()];
  if (format !== 'iCalendar') return people;
  return people.filter((person) => !person.isArchived && countDates([person]) > 0);
}

/** Counts birthdays and important dates. */
export function countDates(people: readonly Person[]): number {
  return people.reduce(
    (count, { birthDay, importantDates }) =>
      count + importantDates.length + (birthDay === null ? 0 : 1),
    0,
  );
}

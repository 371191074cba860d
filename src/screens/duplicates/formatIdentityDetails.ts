import type { IdentityFields } from '../../domain/contactMatching/identity';
import { createCalendarDate } from '../../domain/dates/calendarDate';
import type { DateFormatter } from '../../domain/formatting/createDateFormatter';
import { joinLabels } from '../../domain/formatting/joinLabels';

/** Stands in for an unknown birth year. It has a 29 February. */
const LEAP_YEAR = 2000;

/** "14 Mar 1990", or "14 Mar" without a birth year. */
export function formatShortBirthday(
  { birthDay, birthMonth, birthYear }: IdentityFields,
  { formatDate }: DateFormatter,
): string | null {
  if (birthDay === null || birthMonth === null) return null;
  const date = createCalendarDate(birthYear ?? LEAP_YEAR, birthMonth, birthDay);
  return formatDate(date, birthYear === null ? 'dayShortMonth' : 'dayShortMonthYear');
}

/** Returns the two details that best tell a person from a namesake. */
export function formatIdentityDetails(fields: IdentityFields, formatter: DateFormatter): string {
  const { name, city, phones, emails } = fields;
  const details = [
    formatShortBirthday(fields, formatter),
    city,
    phones[0]?.value ?? emails[0]?.value,
  ].filter((detail) => detail && detail !== name);
  return joinLabels(...details.slice(0, 2));
}

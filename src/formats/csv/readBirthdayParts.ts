import type { DraftDate } from '../../domain/contactImport/contactDraft';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { readDate } from '../contacts/readDate';

interface BirthdayCells {
  birthDay?: string;
  birthMonth?: string;
  birthYear?: string;
}

const ORDINAL_SUFFIX_PATTERN = /(?:st|nd|rd|th|\.)$/i;

/** Completes `birthday`, from the birthday column, with the separate day, month and year columns. */
export function readBirthdayParts(
  birthday: DraftDate | null,
  { birthDay = '', birthMonth = '', birthYear = '' }: BirthdayCells,
  today: CalendarDate,
  warnings: string[],
): DraftDate | null {
  if (birthday?.year || (!birthDay && !birthMonth && !birthYear)) return birthday;
  const day = birthday?.day ?? birthDay.replace(ORDINAL_SUFFIX_PATTERN, '');
  const month = birthday?.month ?? birthMonth;
  const text = [day, month, birthYear === '0' ? '' : birthYear].filter(Boolean).join('/');
  if (day === '' || month === '') {
    if (Number(day) || Number(month) || Number(birthYear) || Number.isNaN(Number(month))) {
      warnings.push(`The birthday “${text}” was left out: it needs both a day and a month`);
    }
    return null;
  }
  const options = { label: 'The birthday', latestDate: today, order: 'dayFirst' } as const;
  return readDate(text, options, warnings) ?? birthday;
}

import { type CalendarDate, getDateParts, toCalendarDate } from '../dates/calendarDate';
import type { LocalePreferences } from './localePreferences';

/** The examples are in `en-GB`. */
const DATE_STYLES = {
  /** 14 Jan */
  dayShortMonth: { day: 'numeric', month: 'short' },
  /** 14 January */
  dayMonth: { day: 'numeric', month: 'long' },
  /** Thu 14 January */
  shortWeekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'long' },
  /** Thursday 14 January */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 14 Jan 2027 */
  dayShortMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 14 January 2027 */
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'long' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  formatDate(date: CalendarDate, style: DateStyle): string;
  /** "21 Dec" in the year of `today`, otherwise "21 Dec 2025". */
  formatShortDate(date: CalendarDate, today: CalendarDate): string;
  formatTime(hour: number, minute: number): string;
  /** "14 Jan 2027, 9:41 am", in the device's time zone. */
  formatTimestamp(timestamp: string): string;
  /** Returns whether the locale writes the month before the day. */
  isMonthBeforeDay(): boolean;
}

export function createDateFormatter(locale: LocalePreferences): DateFormatter {
  const formats = new Map<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>();
  const timeStyle: Intl.DateTimeFormatOptions = {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: locale.uses24HourClock ? 'h23' : 'h12',
  };

  // Values and formats are both in UTC, so a cached format stays right when the time zone changes.
  function formatUtc(time: number, options: Intl.DateTimeFormatOptions): string {
    const format =
      formats.get(options) ??
      new Intl.DateTimeFormat(locale.languageTag, {
        ...options,
        calendar: 'gregory',
        timeZone: 'UTC',
      });
    formats.set(options, format);
    return format.format(time);
  }

  function formatDate(date: CalendarDate, style: DateStyle): string {
    const { year, month, day } = getDateParts(date);
    return formatUtc(Date.UTC(year, month - 1, day), DATE_STYLES[style]);
  }

  function formatTime(hour: number, minute: number): string {
    // Hermes on Android maps `h23` to a pattern that writes hour 0 as 24.
    return formatUtc(Date.UTC(2000, 0, 1, hour, minute), timeStyle).replace(/^24/, '00');
  }

  return {
    formatDate,
    formatTime,
    formatShortDate(date, today) {
      const isSameYear = getDateParts(date).year === getDateParts(today).year;
      return formatDate(date, isSameYear ? 'dayShortMonth' : 'dayShortMonthYear');
    },
    formatTimestamp(timestamp) {
      const instant = new Date(timestamp);
      const dateText = formatDate(toCalendarDate(instant), 'dayShortMonthYear');
      return `${dateText}, ${formatTime(instant.getHours(), instant.getMinutes())}`;
    },
    isMonthBeforeDay: () => formatDate('2000-01-22', 'dayShortMonth').indexOf('22') > 0,
  };
}

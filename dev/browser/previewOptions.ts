import { type CalendarDate, isValidCalendarDate } from '../../src/domain/dates/calendarDate';

export interface PreviewOptions {
  /** Held in memory only. `null` uses the browser's saved data. */
  dataset: 'sample' | 'large' | null;
  today: CalendarDate | null;
  /** Simulates the system text size: 2 is 200%. */
  fontScale: number;
}

export function parsePreviewOptions(query: string): PreviewOptions {
  const parameters = new URLSearchParams(query);
  const dataset = parameters.get('dataset');
  const today = parameters.get('today');
  if (dataset !== null && dataset !== 'sample' && dataset !== 'large') {
    throw new Error(`dataset must be "sample" or "large", got "${dataset}"`);
  }
  if (today !== null && !isValidCalendarDate(today)) {
    throw new Error(`today must be a date as YYYY-MM-DD, got "${today}"`);
  }
  return { dataset, today, fontScale: Number(parameters.get('fontScale')) || 1 };
}

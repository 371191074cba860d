import type { CalendarDate } from '../dates/calendarDate';
import type { ContactChannel } from './createContactUrl';

/** A call, message or email that was handed to another app. Its outcome is unknown. */
export interface ContactAttempt {
  personId: string;
  channel: ContactChannel;
  date: CalendarDate;
}

/** An attempt from which the user has not returned to the app yet. */
export interface PendingContactAttempt {
  attempt: ContactAttempt;
  startTimeMs: number;
  hasLeftApp: boolean;
}

import type { MomentFields } from '../moments/moment';
import type { FollowUp, LabeledValue, Size } from '../people/person';
import type { ImportedPhoto } from './importedContact';

/** Not validated. An unknown `year` is `null`, or a placeholder such as 0 or 1604. */
export interface DraftDate {
  year: number | null;
  month: number;
  day: number;
}

export interface DraftImportantDate {
  label: string;
  date: DraftDate;
  /** Defaults to `true`. */
  yearly?: boolean;
}

export interface DraftAddress {
  label: string;
  city: string | null;
  country: string | null;
}

/** One record with its values as the source gives them: not trimmed, de-duplicated or validated. */
export interface ContactDraft {
  sourceId?: string | null;
  name?: string | null;
  nickname?: string | null;
  /** Used only as the name of a record that has none. */
  company?: string | null;
  birthday?: DraftDate | null;
  dates?: DraftImportantDate[];
  addresses?: DraftAddress[];
  phones?: LabeledValue[];
  emails?: LabeledValue[];
  notes?: string | null;
  circleNames?: string[];
  photo?: ImportedPhoto | null;
  howMet?: string | null;
  interests?: string[];
  sizes?: Size[];
  giftIdeas?: string[];
  followUps?: Omit<FollowUp, 'id'>[];
  moments?: MomentFields[];
  contactIntervalDays?: number | null;
  lastContactAt?: DraftDate | null;
  isArchived?: boolean;
  isDeceased?: boolean;
  /** Keeper's own export holds the country as the user typed it, so a code is not expanded. */
  isKeeperExport?: boolean;
  /** Reasons for values that the source's reader could not read. They become issues. */
  warnings?: string[];
}

import type { MomentFields } from '../moments/moment';
import type { FollowUp, GiftIdea, ImportantDate, PersonFields } from '../people/person';

/** Image bytes that a source file embeds, or the URI of a local file from the phone's contacts. */
export type ImportedPhoto = { base64: string } | { uri: string };

/**
 * One person as an import source describes them, before matching and before ids are assigned.
 * Every value is within the limits of `personSchema` and `momentSchema`.
 */
export interface ImportedContact extends Pick<
  PersonFields,
  | 'name'
  | 'nickname'
  | 'birthDay'
  | 'birthMonth'
  | 'birthYear'
  | 'country'
  | 'city'
  | 'howMet'
  | 'interests'
  | 'sizes'
  | 'notes'
  | 'phones'
  | 'emails'
  | 'contactIntervalDays'
  | 'lastContactAt'
  | 'isArchived'
  | 'isDeceased'
> {
  /** The record's stable id in its source, such as a vCard UID. */
  sourceId: string | null;
  photo: ImportedPhoto | null;
  circleNames: string[];
  importantDates: Omit<ImportantDate, 'id'>[];
  followUps: Omit<FollowUp, 'id'>[];
  giftIdeas: Omit<GiftIdea, 'id'>[];
  moments: MomentFields[];
}

/** A record or value that was skipped or shortened. Both fields are shown to the user. */
export interface ImportIssue {
  /** The person's name, or a position such as "Row 12". */
  subject: string;
  reason: string;
}

export interface ImportedContacts {
  contacts: ImportedContact[];
  issues: ImportIssue[];
}

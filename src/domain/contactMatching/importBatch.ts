import type { PersonFields } from '../people/person';

/** What the user chose for everyone in one import. */
export interface ImportBatch {
  /** An existing circle's name, or the name of one to create. */
  circleName: string | null;
  /** Applies to each added person for whom the source has no interval. */
  interval: Pick<PersonFields, 'contactIntervalDays' | 'isContactReminderDisabled'>;
}

export const DEFAULT_IMPORT_BATCH: ImportBatch = {
  circleName: null,
  interval: { contactIntervalDays: null, isContactReminderDisabled: true },
};

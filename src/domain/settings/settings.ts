import * as v from 'valibot';

import {
  contactIntervalSchema,
  createOptionalTextSchema,
  MAX_LOCATION_NAME_LENGTH,
  optionalFlagSchema,
} from '../validation/fieldSchemas';

/** The version of every stored record and of the backup format. See `MIGRATIONS`. */
export const SCHEMA_VERSION = 1;
export const UPCOMING_WINDOW_OPTIONS = [7, 14, 30, 60] as const;
/** 0 means no advance notice. */
export const ADVANCE_NOTICE_OPTIONS = [0, 1, 3, 7] as const;
export const COLOR_SCHEME_OPTIONS = ['system', 'light', 'dark'] as const;

export const settingsSchema = v.object({
  schemaVersion: v.nullish(v.pipe(v.number(), v.integer()), SCHEMA_VERSION),
  defaultContactIntervalDays: v.nullish(contactIntervalSchema, 30),
  upcomingWindowDays: v.nullish(v.picklist(UPCOMING_WINDOW_OPTIONS), 30),
  colorScheme: v.nullish(v.picklist(COLOR_SCHEME_OPTIONS), 'system'),
  /** Notifications also need the system's permission. */
  isDigestEnabled: v.nullish(v.boolean(), true),
  /** Local time as `HH:mm`. */
  digestTime: v.nullish(v.pipe(v.string(), v.isoTime()), '09:00'),
  advanceNoticeDays: v.nullish(v.picklist(ADVANCE_NOTICE_OPTIONS), 3),
  areNotificationNamesHidden: optionalFlagSchema,
  homeCity: createOptionalTextSchema('City', MAX_LOCATION_NAME_LENGTH),
  homeCountry: createOptionalTextSchema('Country', MAX_LOCATION_NAME_LENGTH),
});

export type Settings = Readonly<v.InferOutput<typeof settingsSchema>>;

export const DEFAULT_SETTINGS: Settings = v.parse(settingsSchema, {});

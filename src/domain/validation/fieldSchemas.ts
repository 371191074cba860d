import * as v from 'valibot';

import { isValidCalendarDate } from '../dates/calendarDate';
import { formatCount } from '../formatting/formatCount';

export const MIN_CONTACT_INTERVAL_DAYS = 1;
export const MAX_CONTACT_INTERVAL_DAYS = 365;
export const MAX_LOCATION_NAME_LENGTH = 80;
const MAX_ID_LENGTH = 128;

const CONTACT_INTERVAL_MESSAGE = `Contact interval must be ${MIN_CONTACT_INTERVAL_DAYS}–${MAX_CONTACT_INTERVAL_DAYS} days`;

type TextSchema = v.GenericSchema<string, string>;

export const idSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_ID_LENGTH));

export const calendarDateSchema = v.pipe(v.string(), v.check(isValidCalendarDate, 'Choose a date'));

/** Accepts any UTC offset and normalises it, so that timestamps compare as strings. */
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
  v.transform((timestamp) => new Date(timestamp).toISOString()),
);

export const contactIntervalSchema = v.pipe(
  v.number(CONTACT_INTERVAL_MESSAGE),
  v.integer(CONTACT_INTERVAL_MESSAGE),
  v.minValue(MIN_CONTACT_INTERVAL_DAYS, CONTACT_INTERVAL_MESSAGE),
  v.maxValue(MAX_CONTACT_INTERVAL_DAYS, CONTACT_INTERVAL_MESSAGE),
);

export const optionalFlagSchema = v.nullish(v.boolean(), false);

/** Trimmed text that may be empty. `label` is the field's name in the error message. */
export function createTextSchema(label: string, maxLength: number): TextSchema {
  return v.pipe(
    v.string(),
    v.trim(),
    v.maxCodePoints(maxLength, `${label} can be up to ${formatCount(maxLength, 'character')}`),
  );
}

export function createRequiredTextSchema(label: string, maxLength: number): TextSchema {
  return v.pipe(createTextSchema(label, maxLength), v.nonEmpty(`${label} is required`));
}

/** Missing, null and blank values all become `null`. */
export function createOptionalTextSchema(
  label: string,
  maxLength: number,
): v.NullishSchema<v.GenericSchema<string, string | null>, null> {
  return v.nullish(
    v.pipe(
      createTextSchema(label, maxLength),
      v.transform((text) => text || null),
    ),
    null,
  );
}

/** A missing or null list becomes empty. `pluralLabel` names the items in the error message. */
export function createListSchema<Input, Output>(
  itemSchema: v.GenericSchema<Input, Output>,
  pluralLabel: string,
  maxCount: number,
): v.NullishSchema<v.GenericSchema<Input[], Output[]>, () => Input[]> {
  return v.nullish(
    v.pipe(
      v.array(itemSchema),
      v.maxLength(maxCount, `A person can have up to ${maxCount} ${pluralLabel}`),
    ),
    (): Input[] => [],
  );
}

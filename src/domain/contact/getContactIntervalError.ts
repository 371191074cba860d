import * as v from 'valibot';

import { contactIntervalSchema } from '../validation/fieldSchemas';

/** Returns `null` for a valid interval, and for `null`, which inherits one. */
export function getContactIntervalError(days: number | null): string | null {
  return v.safeParse(v.nullable(contactIntervalSchema), days).issues?.[0].message ?? null;
}

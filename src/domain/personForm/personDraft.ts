import * as v from 'valibot';

import { personFormSchema } from './personForm';

export const personDraftSchema = v.object({
  /** For a new person, the id that saving will assign. */
  personId: v.string(),
  savedAt: v.string(),
  form: personFormSchema,
});

/** Person Editor's unsaved values, kept in case the system ends the app. */
export type PersonDraft = v.InferOutput<typeof personDraftSchema>;

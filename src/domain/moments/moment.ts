import * as v from 'valibot';

import {
  calendarDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  timestampSchema,
} from '../validation/fieldSchemas';

export const MAX_MOMENT_TITLE_LENGTH = 120;
export const MAX_MOMENT_NOTE_LENGTH = 5000;

/** "Talked today" creates `Contact`. The user chooses among the other kinds. */
export const MOMENT_KINDS = [
  'Meeting',
  'Call',
  'Message',
  'Trip',
  'Milestone',
  'Other',
  'Contact',
] as const;

export const momentSchema = v.object({
  id: idSchema,
  personId: idSchema,
  date: calendarDateSchema,
  title: createRequiredTextSchema('Title', MAX_MOMENT_TITLE_LENGTH),
  kind: v.picklist(MOMENT_KINDS),
  note: createOptionalTextSchema('A note', MAX_MOMENT_NOTE_LENGTH),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Moment = Readonly<v.InferOutput<typeof momentSchema>>;
export type MomentKind = Moment['kind'];
export type MomentFields = Pick<Moment, 'date' | 'title' | 'kind' | 'note'>;

/** Returns whether a moment of this kind counts as contact with the person. */
export function isContactKind(kind: MomentKind): boolean {
  return kind === 'Contact' || kind === 'Meeting' || kind === 'Call' || kind === 'Message';
}

/** Orders by `date`, then by `createdAt`, newest first. */
export function compareMoments(first: Moment, second: Moment): number {
  if (first.date !== second.date) return first.date < second.date ? 1 : -1;
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? 1 : -1;
  return 0;
}

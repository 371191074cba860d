import * as v from 'valibot';

import {
  contactIntervalSchema,
  createRequiredTextSchema,
  idSchema,
  optionalFlagSchema,
  timestampSchema,
} from '../validation/fieldSchemas';

export const MAX_CIRCLE_NAME_LENGTH = 30;

/** The `updatedAt` of a circle that was never edited, so that any edit wins a merge. */
const NEVER_UPDATED = '1970-01-01T00:00:00.000Z';

export const CIRCLE_COLORS = {
  orange: '#963514',
  green: '#1F5F47',
  blue: '#2F4B94',
  purple: '#70388A',
  yellow: '#765200',
  teal: '#175E69',
} as const;

export const circleSchema = v.object({
  id: idSchema,
  name: createRequiredTextSchema('Circle name', MAX_CIRCLE_NAME_LENGTH),
  color: v.pipe(v.string(), v.hexColor()),
  builtIn: v.boolean(),
  sortOrder: v.pipe(v.number(), v.integer()),
  contactIntervalDays: v.nullish(contactIntervalSchema, null),
  isContactReminderDisabled: optionalFlagSchema,
  updatedAt: v.nullish(timestampSchema, NEVER_UPDATED),
});

export type Circle = Readonly<v.InferOutput<typeof circleSchema>>;

export const BUILT_IN_CIRCLES: readonly Circle[] = [
  { id: 'family', name: 'Family', color: CIRCLE_COLORS.orange },
  { id: 'close-friends', name: 'Close friends', color: CIRCLE_COLORS.green },
  { id: 'work', name: 'Work', color: CIRCLE_COLORS.blue },
].map((fields, sortOrder) => ({
  ...fields,
  builtIn: true,
  sortOrder,
  contactIntervalDays: null,
  isContactReminderDisabled: false,
  updatedAt: NEVER_UPDATED,
}));

/** Circle names are unique ignoring letter case. */
export function findCircleByName(circles: readonly Circle[], name: string): Circle | undefined {
  const lowerCaseName = name.trim().toLowerCase();
  return circles.find((circle) => circle.name.toLowerCase() === lowerCaseName);
}

/** Returns a custom circle that sorts after `circles` and has the next color of the palette. */
export function createCircle(
  circles: readonly Circle[],
  fields: Pick<Circle, 'id' | 'name' | 'updatedAt'> & Partial<Circle>,
): Circle {
  const colors = Object.values(CIRCLE_COLORS);
  return {
    color: colors[circles.length % colors.length] ?? CIRCLE_COLORS.orange,
    builtIn: false,
    sortOrder: Math.max(-1, ...circles.map((circle) => circle.sortOrder)) + 1,
    contactIntervalDays: null,
    isContactReminderDisabled: false,
    ...fields,
  };
}

import type { ImportedContact } from '../contactImport/importedContact';
import { quoteValue } from '../contactImport/valueLimiter';
import type { MomentFields } from '../moments/moment';
import type { Person } from '../people/person';
import { type CircleRegistry, MAX_NEW_CIRCLE_COUNT } from './circleRegistry';
import { extendList, type FillContext, fillPerson } from './fillPerson';
import { getFingerprint } from './fingerprint';
import { createCircleListRule, uniteSourceIds } from './personLists';
import { selectNewMoments } from './selectNewMoments';

interface EntryContext extends FillContext {
  circles: CircleRegistry;
}

interface AppliedEntry {
  person: Person;
  newMoments: MomentFields[];
}

/**
 * Adds what `cards` hold to `person`. A card that is unchanged since an earlier import adds nothing,
 * so that whatever the user has removed since stays removed.
 */
export function applyEntry(
  person: Person,
  moments: readonly MomentFields[],
  cards: readonly ImportedContact[],
  context: EntryContext,
): AppliedEntry {
  let result: AppliedEntry = { person, newMoments: [] };
  for (const card of cards) {
    const fingerprint = getFingerprint(card);
    if (result.person.sourceIds.includes(fingerprint)) continue;
    const filled = addToCircles(
      fillPerson(result.person, card, context),
      card.circleNames,
      context,
    );
    const cardIds = card.sourceId && card.sourceId !== person.id ? [card.sourceId] : [];
    const knownMoments = [...moments, ...result.newMoments];
    result = {
      person: { ...filled, sourceIds: uniteSourceIds(filled.sourceIds, [fingerprint, ...cardIds]) },
      newMoments: [...result.newMoments, ...selectNewMoments(knownMoments, card.moments)],
    };
  }
  return result;
}

export function addToCircles(
  person: Person,
  circleNames: readonly string[],
  context: EntryContext,
): Person {
  if (circleNames.length === 0) return person;
  const { circles, report } = context;
  const newIds = circleNames.flatMap((name) => {
    const circleId = circles.resolveId(name);
    if (circleId === null) {
      const limit = `one import can add up to ${MAX_NEW_CIRCLE_COUNT} circles`;
      report(`The circle ${quoteValue(name)} was left out: ${limit}`);
    }
    return circleId ?? [];
  });
  const rule = createCircleListRule((circleId) => circles.getName(circleId));
  return { ...person, circleIds: extendList(person.circleIds, newIds, rule, (id) => id, context) };
}

/** Ignores `sourceIds`, which the user never sees. */
export function hasVisibleChange(before: Person, { person, newMoments }: AppliedEntry): boolean {
  const keys = Object.keys(before) as (keyof Person)[];
  return (
    newMoments.length > 0 || keys.some((key) => key !== 'sourceIds' && before[key] !== person[key])
  );
}

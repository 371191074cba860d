import type { ImportedContact } from '../contactImport/importedContact';
import type { TaskRunner } from '../tasks/taskRunner';
import { CandidateIndex } from './candidateIndex';
import {
  hasAnyConflict,
  hasBirthdayConflict,
  hasSharedEmail,
  hasSharedMobile,
  hasSharedPhone,
} from './compareIdentities';
import { type Identity, toIdentity } from './identity';

export type CardIdentity = Identity<ImportedContact>;

/** The cards of one source that describe one person. They all have the same `nameKey`. */
export type CardGroup = [CardIdentity, ...CardIdentity[]];

/** Bounds the comparisons for a card that is repeated thousands of times. */
const MAX_COMPARED_CARD_COUNT = 16;

export async function groupRepeatedCards(
  contacts: readonly ImportedContact[],
  runner: TaskRunner,
): Promise<CardGroup[]> {
  const groups: CardGroup[] = [];
  const groupsByName = new CandidateIndex<CardGroup>();
  for (const contact of contacts) {
    const card = toIdentity(contact);
    const group = groupsByName.get(card.nameKey).find((other) => isRepeatOf(card, other));
    if (group) {
      group.push(card);
    } else {
      const newGroup: CardGroup = [card];
      groups.push(newGroup);
      groupsByName.add(card.nameKey, newGroup);
    }
    if (runner.isYieldDue()) await runner.yieldNow();
  }
  return groups;
}

function isRepeatOf(card: CardIdentity, group: CardGroup): boolean {
  const members = group.slice(0, MAX_COMPARED_CARD_COUNT);
  if (members.some((member) => hasBirthdayConflict(card, member))) return false;
  return (
    members.some((member) => hasSharedKey(card, member)) ||
    !members.some((member) => isNamesake(card, member))
  );
}

function hasSharedKey(first: CardIdentity, second: CardIdentity): boolean {
  const { sourceId } = first.fields;
  return (
    (sourceId !== null && sourceId === second.fields.sourceId) ||
    hasSharedEmail(first, second) ||
    hasSharedMobile(first, second) ||
    // A parent and a child can have one name and one landline.
    (hasSharedPhone(first, second) && !hasAnyConflict(first, second))
  );
}

function isNamesake(first: CardIdentity, second: CardIdentity): boolean {
  return (
    hasAnyConflict(first, second) ||
    isDifferentValue(first.fields.sourceId, second.fields.sourceId) ||
    isDifferentValue(first.fields.country, second.fields.country) ||
    isDifferentValue(first.fields.notes, second.fields.notes)
  );
}

function isDifferentValue(first: string | null, second: string | null): boolean {
  return first !== null && second !== null && first !== second;
}

import type { ImportedContact } from '../contactImport/importedContact';
import type { Person } from '../people/person';
import { createTaskRunner, type TaskOptions, type TaskRunner } from '../tasks/taskRunner';
import { getFingerprint } from './fingerprint';
import { type CardGroup, groupRepeatedCards } from './groupRepeatedCards';
import type { ImportEntry, PersonMatch } from './importEntry';
import {
  listPeopleWithEmail,
  listPeopleWithName,
  listPeopleWithPhone,
  listRuleMatches,
  MATCH_RULES,
  type MatchRule,
} from './matchRules';
import { createPersonIndex, type PersonIndex } from './personIndex';

const ROW_NUMBER_PATTERN = /^\d+$/;

interface MatchState {
  index: PersonIndex;
  runner: TaskRunner;
  matches: Map<CardGroup, PersonMatch>;
  matchedPeople: Set<Person>;
}

/**
 * Groups the repeated cards of `contacts` and finds the existing person that each group describes.
 * Returns one entry per group, ordered by name.
 */
export async function matchContacts(
  contacts: readonly ImportedContact[],
  people: Iterable<Person>,
  options?: TaskOptions,
): Promise<ImportEntry[]> {
  const runner = createTaskRunner(options);
  const groups = await groupRepeatedCards(contacts, runner);
  await runner.yieldNow(0.3);
  const index = await createPersonIndex(people, runner);
  await runner.yieldNow(0.6);

  const state: MatchState = { index, runner, matches: new Map(), matchedPeople: new Set() };
  await matchBySourceId(groups, state);
  for (const rule of MATCH_RULES) await matchByRule(groups, rule, state);

  const entries: ImportEntry[] = [];
  for (const group of groups) {
    const [firstCard, ...repeatedCards] = group;
    const match = state.matches.get(group) ?? null;
    entries.push({
      id: String(entries.length),
      cards: [firstCard.fields, ...repeatedCards.map(({ fields }) => fields)],
      nameKey: firstCard.nameKey,
      match,
      possibleMatch: match ? null : findPossibleMatch(group, index),
    });
    if (runner.isYieldDue()) await runner.yieldNow(0.9);
  }
  await runner.yieldNow(1);
  return entries.sort(compareEntries);
}

/** Several groups can match one person here, because the user may have merged them. */
async function matchBySourceId(groups: readonly CardGroup[], state: MatchState): Promise<void> {
  const { bySourceId, byFingerprint } = state.index;
  const sharedSourceIds = listSharedSourceIds(groups, state.index);
  for (const group of groups) {
    for (const { fields: card } of group) {
      const { sourceId } = card;
      // Another file reuses a row number for someone else.
      const isUnique =
        sourceId !== null && !sharedSourceIds.has(sourceId) && !ROW_NUMBER_PATTERN.test(sourceId);
      let identity = isUnique ? bySourceId.get(sourceId) : undefined;
      if (!isUnique && byFingerprint.size > 0) identity = byFingerprint.get(getFingerprint(card));
      if (!identity) continue;
      addMatch(group, { person: identity.fields, key: 'sourceId' }, state);
      break;
    }
    if (state.runner.isYieldDue()) await state.runner.yieldNow();
  }
}

/** Some exporters write the same id on every card, in this source or in an earlier one. */
function listSharedSourceIds(groups: readonly CardGroup[], index: PersonIndex): Set<string> {
  const groupsBySourceId = new Map<string, CardGroup>();
  const sharedIds = new Set(index.sharedSourceIds);
  for (const group of groups) {
    for (const { fields: card } of group) {
      if (card.sourceId === null) continue;
      if ((groupsBySourceId.get(card.sourceId) ?? group) !== group) sharedIds.add(card.sourceId);
      groupsBySourceId.set(card.sourceId, group);
    }
  }
  return sharedIds;
}

/** Gives each person to at most one group, so that two groups are never fused through a person. */
async function matchByRule(
  groups: readonly CardGroup[],
  rule: MatchRule,
  state: MatchState,
): Promise<void> {
  // `null` marks a person whom several groups match.
  const groupByPerson = new Map<Person, CardGroup | null>();
  for (const group of groups) {
    if (state.matches.has(group)) continue;
    const candidates = listRuleMatches(rule, group, state.index).filter(
      ({ fields }) => !state.matchedPeople.has(fields),
    );
    const person = candidates[0]?.fields;
    if (person && !rule.requiresUniqueness) addMatch(group, { person, key: rule.key }, state);
    else if (person && candidates.length === 1) {
      groupByPerson.set(person, groupByPerson.has(person) ? null : group);
    }
    if (state.runner.isYieldDue()) await state.runner.yieldNow();
  }
  groupByPerson.forEach((group, person) => {
    if (group) addMatch(group, { person, key: rule.key }, state);
  });
}

function addMatch(group: CardGroup, match: PersonMatch, state: MatchState): void {
  state.matches.set(group, match);
  state.matchedPeople.add(match.person);
}

function findPossibleMatch([card]: CardGroup, index: PersonIndex): PersonMatch | null {
  const withEmail = listPeopleWithEmail(card, index)[0];
  if (withEmail) return { person: withEmail.fields, key: 'email' };
  const withPhone = listPeopleWithPhone(card, index)[0];
  if (withPhone) return { person: withPhone.fields, key: 'phone' };
  const withName = listPeopleWithName(card, index)[0];
  return withName ? { person: withName.fields, key: 'name' } : null;
}

function compareEntries(first: ImportEntry, second: ImportEntry): number {
  if (first.nameKey === second.nameKey) return 0;
  return first.nameKey < second.nameKey ? -1 : 1;
}

import {
  hasAnyConflict,
  hasBirthdayConflict,
  hasCompatibleName,
  hasSameGivenName,
  hasSharedPhone,
} from './compareIdentities';
import type { CardIdentity } from './groupRepeatedCards';
import { getPhoneSuffix } from './identity';
import type { PersonIdentity, PersonIndex } from './personIndex';

export interface MatchRule {
  key: 'email' | 'phone' | 'name';
  /** Whether the rule gives no match when several people, or several cards, satisfy it. */
  requiresUniqueness: boolean;
  listCandidates(card: CardIdentity, index: PersonIndex): readonly PersonIdentity[];
  isMatch(card: CardIdentity, person: PersonIdentity): boolean;
}

export function listPeopleWithEmail(card: CardIdentity, index: PersonIndex): PersonIdentity[] {
  return card.emailKeys.flatMap((key) => index.byEmail.get(key));
}

export function listPeopleWithPhone(card: CardIdentity, index: PersonIndex): PersonIdentity[] {
  return card.phoneKeys
    .flatMap((key) => index.byPhoneSuffix.get(getPhoneSuffix(key)))
    .filter((person) => hasSharedPhone(card, person));
}

export function listPeopleWithName(
  card: CardIdentity,
  index: PersonIndex,
): readonly PersonIdentity[] {
  return index.byName.get(card.nameKey);
}

function hasSameName(card: CardIdentity, person: PersonIdentity): boolean {
  return card.nameKey === person.nameKey;
}

/**
 * Strongest first. A household shares an email address or a landline, so neither matches without
 * support from the name. A birthday conflict overrides every rule.
 */
export const MATCH_RULES: readonly MatchRule[] = [
  {
    key: 'email',
    requiresUniqueness: false,
    listCandidates: listPeopleWithEmail,
    isMatch: hasSameName,
  },
  {
    key: 'phone',
    requiresUniqueness: false,
    listCandidates: listPeopleWithPhone,
    isMatch: hasSameName,
  },
  {
    key: 'email',
    requiresUniqueness: true,
    listCandidates: listPeopleWithEmail,
    isMatch: (card, person) => hasCompatibleName(card, person) || hasSameGivenName(card, person),
  },
  {
    key: 'phone',
    requiresUniqueness: true,
    listCandidates: listPeopleWithPhone,
    isMatch: hasCompatibleName,
  },
  {
    key: 'name',
    requiresUniqueness: true,
    listCandidates: listPeopleWithName,
    isMatch: (card, person) => !hasAnyConflict(card, person),
  },
];

/** Returns the distinct people who satisfy `rule` for one of `cards` and conflict with none. */
export function listRuleMatches(
  rule: MatchRule,
  cards: readonly CardIdentity[],
  index: PersonIndex,
): PersonIdentity[] {
  const matches: PersonIdentity[] = [];
  for (const card of cards) {
    for (const person of rule.listCandidates(card, index)) {
      if (matches.includes(person) || !rule.isMatch(card, person)) continue;
      if (!cards.some((other) => hasBirthdayConflict(other, person))) matches.push(person);
    }
  }
  return matches;
}

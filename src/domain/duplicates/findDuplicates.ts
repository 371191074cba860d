import { CandidateIndex } from '../contactMatching/candidateIndex';
import {
  hasBirthdayConflict,
  hasCompatibleName,
  hasSameGivenName,
  hasSharedEmail,
  hasSharedMobile,
  hasSharedPhone,
} from '../contactMatching/compareIdentities';
import { getPhoneSuffix, toIdentity } from '../contactMatching/identity';
import type { PersonIdentity } from '../contactMatching/personIndex';
import type { Person } from '../people/person';
import { createTaskRunner, type TaskOptions } from '../tasks/taskRunner';

/** Most convincing first. The values are shown to the user. */
const REASONS = [
  'Same name and email address',
  'Same name and phone number',
  'Same name and birthday',
  'Similar name, same email address',
  'Similar name, same phone number',
  'Similar name, same birthday',
  'Same name',
  'Same email address',
  'Same mobile number',
  'Similar name',
] as const;

type DuplicateReason = (typeof REASONS)[number];

export interface DuplicatePair {
  first: Person;
  second: Person;
  reason: DuplicateReason;
}

/**
 * Pairs each person with the most likely duplicate among the people before them, so that there are
 * fewer pairs than people. Returns the most convincing pairs first.
 */
export async function findDuplicates(
  people: ReadonlyMap<string, Person>,
  options?: TaskOptions,
): Promise<DuplicatePair[]> {
  const runner = createTaskRunner(options);
  const index = new CandidateIndex<PersonIdentity>();
  const pairs: DuplicatePair[] = [];
  let checkedCount = 0;
  for (const person of people.values()) {
    const identity = toIdentity(person);
    const keys = listIndexKeys(identity);
    const pair = findBestPair(identity, new Set(keys.flatMap((key) => index.get(key))));
    if (pair) pairs.push(pair);
    for (const key of keys) index.add(key, identity);
    checkedCount += 1;
    if (runner.isYieldDue()) await runner.yieldNow(checkedCount / people.size);
  }
  return REASONS.flatMap((reason) => pairs.filter((pair) => pair.reason === reason));
}

function listIndexKeys({ fields, nameKey, emailKeys, phoneKeys }: PersonIdentity): string[] {
  const words = nameKey.split(' ');
  // Equal across middle names and word order.
  const outerWords = [words[0], words.at(-1)].sort().join(' ');
  const keys = [`name ${outerWords}`, ...emailKeys, ...phoneKeys.map(getPhoneSuffix)];
  if (fields.birthDay !== null) {
    keys.push(`birthday ${fields.birthMonth} ${fields.birthDay} ${words[0]}`);
  }
  return keys;
}

function findBestPair(
  identity: PersonIdentity,
  candidates: Iterable<PersonIdentity>,
): DuplicatePair | null {
  let bestPair: DuplicatePair | null = null;
  for (const candidate of candidates) {
    const reason = findReason(candidate, identity);
    if (reason && (!bestPair || REASONS.indexOf(reason) < REASONS.indexOf(bestPair.reason))) {
      bestPair = { first: candidate.fields, second: identity.fields, reason };
    }
  }
  return bestPair;
}

function findReason(first: PersonIdentity, second: PersonIdentity): DuplicateReason | null {
  const isSameName = first.nameKey === second.nameKey;
  const isSameEmail = hasSharedEmail(first, second);
  const isSamePhone = hasSharedPhone(first, second);
  // These two outweigh different birthdays, one of which may be a typing error.
  if (isSameName && isSameEmail) return 'Same name and email address';
  if (isSameName && isSamePhone) return 'Same name and phone number';
  if (hasBirthdayConflict(first, second)) return null;

  const isSameBirthday = first.fields.birthDay !== null && second.fields.birthDay !== null;
  if (isSameName) return isSameBirthday ? 'Same name and birthday' : 'Same name';

  const isCompatibleName = hasCompatibleName(first, second);
  const isSimilarName = isCompatibleName || hasSameGivenName(first, second);
  if (isSameEmail) return isSimilarName ? 'Similar name, same email address' : 'Same email address';
  if (isSamePhone && isSimilarName) return 'Similar name, same phone number';
  if (isSamePhone && hasSharedMobile(first, second)) return 'Same mobile number';
  if (!isCompatibleName) return null;
  return isSameBirthday ? 'Similar name, same birthday' : 'Similar name';
}

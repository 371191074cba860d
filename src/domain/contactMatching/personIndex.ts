import type { Person } from '../people/person';
import type { TaskRunner } from '../tasks/taskRunner';
import { CandidateIndex } from './candidateIndex';
import { isFingerprint } from './fingerprint';
import { getPhoneSuffix, type Identity, toIdentity } from './identity';

export type PersonIdentity = Identity<Person>;

export interface PersonIndex {
  /** Includes each person's own id, which Keeper's exports carry as the source id. */
  bySourceId: Map<string, PersonIdentity>;
  /** The source ids that several people have. */
  sharedSourceIds: Set<string>;
  byFingerprint: Map<string, PersonIdentity>;
  byEmail: CandidateIndex<PersonIdentity>;
  byPhoneSuffix: CandidateIndex<PersonIdentity>;
  byName: CandidateIndex<PersonIdentity>;
}

export async function createPersonIndex(
  people: Iterable<Person>,
  runner: TaskRunner,
): Promise<PersonIndex> {
  const index: PersonIndex = {
    bySourceId: new Map(),
    sharedSourceIds: new Set(),
    byFingerprint: new Map(),
    byEmail: new CandidateIndex(),
    byPhoneSuffix: new CandidateIndex(),
    byName: new CandidateIndex(),
  };
  for (const person of people) {
    const identity = toIdentity(person);
    index.bySourceId.set(person.id, identity);
    for (const sourceId of person.sourceIds) {
      if (isFingerprint(sourceId)) index.byFingerprint.set(sourceId, identity);
      else if (index.bySourceId.has(sourceId)) index.sharedSourceIds.add(sourceId);
      else index.bySourceId.set(sourceId, identity);
    }
    for (const key of identity.emailKeys) index.byEmail.add(key, identity);
    for (const key of identity.phoneKeys) index.byPhoneSuffix.add(getPhoneSuffix(key), identity);
    index.byName.add(identity.nameKey, identity);
    if (runner.isYieldDue()) await runner.yieldNow();
  }
  return index;
}

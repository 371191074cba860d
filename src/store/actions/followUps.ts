import { putRecords } from '../../domain/data/mutations';
import type { FollowUp } from '../../domain/people/person';
import { PERSON_LIMITS } from '../../domain/people/personLimits';
import type { Store } from '../store';
import { updatePeople } from './people';

type FollowUpFields = Omit<FollowUp, 'id'>;

export function addFollowUp(store: Store, personId: string, fields: FollowUpFields): void {
  const followUp = { id: store.services.idGenerator.createId(), ...fields };
  updatePeople(store, [personId], ({ followUps }) => {
    if (followUps.length >= PERSON_LIMITS.followUpCount) {
      throw new RangeError(`followUps.length must not exceed ${PERSON_LIMITS.followUpCount}`);
    }
    return { followUps: [...followUps, followUp] };
  });
}

export function updateFollowUp(store: Store, personId: string, followUp: FollowUp): void {
  updatePeople(store, [personId], ({ followUps }) => ({
    followUps: putRecords(followUps, [followUp]),
  }));
}

/** Removes the follow-up, with an Undo toast. */
export function completeFollowUp(store: Store, personId: string, followUpId: string): void {
  removeFollowUp(store, personId, followUpId, 'Follow-up done');
  store.services.haptics.playFeedback('success');
}

export function deleteFollowUp(store: Store, personId: string, followUpId: string): void {
  removeFollowUp(store, personId, followUpId, 'Follow-up deleted');
}

function removeFollowUp(
  store: Store,
  personId: string,
  followUpId: string,
  undoMessage: string,
): void {
  updatePeople(
    store,
    [personId],
    ({ followUps }) => ({ followUps: followUps.filter(({ id }) => id !== followUpId) }),
    undoMessage,
  );
}

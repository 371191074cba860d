import { putMoments, putPeople, putRecords } from '../../domain/data/mutations';
import { MAX_MOMENT_TITLE_LENGTH } from '../../domain/moments/moment';
import type { GiftIdea, Person } from '../../domain/people/person';
import { PERSON_LIMITS } from '../../domain/people/personLimits';
import { countCharacters } from '../../domain/text/countCharacters';
import { applyUndoableChange, getTimestamp } from '../changes';
import type { Store } from '../store';
import { createMoments } from './moments';
import { updatePeople } from './people';

export function addGiftIdea(store: Store, personId: string, title: string): void {
  const giftIdea = { id: store.services.idGenerator.createId(), title };
  updatePeople(store, [personId], ({ giftIdeas }) => {
    if (giftIdeas.length >= PERSON_LIMITS.giftIdeaCount) {
      throw new RangeError(`giftIdeas.length must not exceed ${PERSON_LIMITS.giftIdeaCount}`);
    }
    return { giftIdeas: [...giftIdeas, giftIdea] };
  });
}

export function updateGiftIdea(store: Store, personId: string, giftIdea: GiftIdea): void {
  updatePeople(store, [personId], ({ giftIdeas }) => ({
    giftIdeas: putRecords(giftIdeas, [giftIdea]),
  }));
}

export function deleteGiftIdea(store: Store, personId: string, giftIdeaId: string): void {
  updatePeople(
    store,
    [personId],
    (person) => ({ giftIdeas: omitGiftIdea(person, giftIdeaId) }),
    'Gift idea deleted',
  );
}

/** Replaces the idea with a moment dated today, as one change that Undo reverts. */
export function markGiftAsGiven(store: Store, personId: string, giftIdea: GiftIdea): void {
  const { data, today } = store.state;
  const person = data.people.get(personId);
  if (!person?.giftIdeas.some(({ id }) => id === giftIdea.id)) return;
  const giftIdeas = omitGiftIdea(person, giftIdea.id);
  const updatedPerson = { ...person, giftIdeas, updatedAt: getTimestamp(store) };
  const moments = createMoments(store, [personId], {
    kind: 'Other',
    date: today,
    title: createGiftMomentTitle(giftIdea),
    note: null,
  });
  const updatedData = putMoments(putPeople(data, [updatedPerson]), moments);
  applyUndoableChange(store, updatedData, 'Gift added to the timeline');
  store.services.haptics.playFeedback('success');
}

function omitGiftIdea({ giftIdeas }: Person, giftIdeaId: string): GiftIdea[] {
  return giftIdeas.filter(({ id }) => id !== giftIdeaId);
}

function createGiftMomentTitle({ title }: GiftIdea): string {
  const prefixedTitle = `Gift: ${title}`;
  return countCharacters(prefixedTitle) <= MAX_MOMENT_TITLE_LENGTH ? prefixedTitle : title;
}

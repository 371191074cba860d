import { type ReactElement, useState } from 'react';

import { Sheet } from '../../../components/overlays/Sheet';
import type { FollowUp, GiftIdea, Person } from '../../../domain/people/person';
import { PERSON_LIMITS } from '../../../domain/people/personLimits';
import { useStore } from '../../../store/storeContext';
import { showToast } from '../../../store/toasts';
import { FollowUpForm } from './FollowUpForm';
import { GiftIdeaForm } from './GiftIdeaForm';

interface ItemEditors {
  addFollowUp(): void;
  editFollowUp(followUp: FollowUp): void;
  addGiftIdea(): void;
  editGiftIdea(giftIdea: GiftIdea): void;
  sheets: ReactElement;
}

/** The sheets that edit follow-ups and gift ideas. A full list is refused before the user types. */
export function useItemEditors(person: Person): ItemEditors {
  const store = useStore();
  const [followUpEditor, setFollowUpEditor] = useState<{ followUp?: FollowUp } | null>(null);
  const [giftEditor, setGiftEditor] = useState<{ giftIdea?: GiftIdea } | null>(null);
  const closeFollowUpEditor = (): void => setFollowUpEditor(null);
  const closeGiftEditor = (): void => setGiftEditor(null);
  const { followUpCount, giftIdeaCount } = PERSON_LIMITS;

  return {
    addFollowUp() {
      if (person.followUps.length < followUpCount) setFollowUpEditor({});
      else
        showToast(store, `A person can have up to ${followUpCount} follow-ups. Finish one first.`);
    },
    editFollowUp: (followUp) => setFollowUpEditor({ followUp }),
    addGiftIdea() {
      if (person.giftIdeas.length < giftIdeaCount) setGiftEditor({});
      else
        showToast(store, `A person can have up to ${giftIdeaCount} gift ideas. Delete one first.`);
    },
    editGiftIdea: (giftIdea) => setGiftEditor({ giftIdea }),
    sheets: (
      <>
        <Sheet
          isOpen={followUpEditor !== null}
          title={followUpEditor?.followUp ? 'Edit follow-up' : 'New follow-up'}
          onClose={closeFollowUpEditor}
        >
          <FollowUpForm personId={person.id} {...followUpEditor} onClose={closeFollowUpEditor} />
        </Sheet>
        <Sheet
          isOpen={giftEditor !== null}
          title={giftEditor?.giftIdea ? 'Edit gift idea' : 'New gift idea'}
          onClose={closeGiftEditor}
        >
          <GiftIdeaForm personId={person.id} {...giftEditor} onClose={closeGiftEditor} />
        </Sheet>
      </>
    ),
  };
}

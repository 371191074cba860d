import type { ContactDraft } from '../../domain/contactImport/contactDraft';

type ListName =
  | 'dates'
  | 'addresses'
  | 'phones'
  | 'emails'
  | 'circleNames'
  | 'interests'
  | 'sizes'
  | 'giftIdeas'
  | 'followUps'
  | 'moments'
  | 'warnings';

/** A draft whose lists all exist, so that a reader can append to them. */
export type CollectedDraft = ContactDraft & Required<Pick<ContactDraft, ListName>>;

export function createCollectedDraft(): CollectedDraft {
  return {
    dates: [],
    addresses: [],
    phones: [],
    emails: [],
    circleNames: [],
    interests: [],
    sizes: [],
    giftIdeas: [],
    followUps: [],
    moments: [],
    warnings: [],
  };
}

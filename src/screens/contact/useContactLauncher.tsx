// STUB
import type { ReactElement } from 'react';

import type { Person } from '../../domain/people/person';

export interface ContactLauncher {
  /** Hands over to the phone's own app, after asking which value to use when there are several. */
  launchContact(channel: 'call' | 'message' | 'email'): void;
  /** The sheet that asks. Render it anywhere in the calling component. */
  chooserSheet: ReactElement | null;
}

export function useContactLauncher(_person: Person): ContactLauncher {
  return { launchContact() {}, chooserSheet: null };
}

import { type ReactElement, useEffect, useState } from 'react';

import { Sheet } from '../../components/overlays/Sheet';
import type { ContactAttempt } from '../../domain/contact/contactAttempt';
import { getShortName } from '../../domain/people/names';
import { watchContactAttempts } from '../../store/contact/contactAttempt';
import { useStore, useStoreState } from '../../store/storeContext';
import { ContactLogForm } from './ContactLogForm';

/** Mounted once inside the navigator: offers to log a call, message or email on return. */
export function ContactLogPrompt(): ReactElement {
  const store = useStore();
  const [attempt, setAttempt] = useState<ContactAttempt | null>(null);
  const person = useStoreState(({ data }) => attempt && data.people.get(attempt.personId));
  const closePrompt = (): void => setAttempt(null);
  useEffect(() => watchContactAttempts(store, setAttempt), [store]);

  const verb = attempt?.channel === 'call' ? 'reach' : 'write to';
  return (
    <Sheet
      isOpen={Boolean(person)}
      title={person ? `Did you ${verb} ${getShortName(person)}?` : ''}
      onClose={closePrompt}
    >
      {attempt && person && (
        <ContactLogForm attempt={attempt} person={person} onClose={closePrompt} />
      )}
    </Sheet>
  );
}

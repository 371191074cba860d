import { type ReactElement, useState } from 'react';

import { ActionSheet } from '../../components/overlays/ActionSheet';
import { type ContactChannel, listContactValues } from '../../domain/contact/createContactUrl';
import { getShortName } from '../../domain/people/names';
import type { Person } from '../../domain/people/person';
import { openContactApp } from '../../store/contact/openContactApp';
import { useStore } from '../../store/storeContext';
import { showToast } from '../../store/toasts';
import { CONTACT_CHANNELS } from './contactChannels';

interface ContactLauncher {
  /** Hands over to the phone's own app, after asking which value to use when there are several. */
  launchContact(channel: ContactChannel): void;
  /** The sheet that asks. Render it anywhere in the calling component. */
  chooserSheet: ReactElement | null;
}

export function useContactLauncher(person: Person): ContactLauncher {
  const store = useStore();
  const [chooser, setChooser] = useState<{ channel: ContactChannel; isOpen: boolean } | null>(null);

  function launchContact(channel: ContactChannel): void {
    const [firstEntry, ...otherEntries] = listContactValues(person, channel);
    if (!firstEntry) {
      const valueName = channel === 'email' ? 'an email address' : 'a phone number';
      showToast(store, `Add ${valueName} for ${getShortName(person)} first`);
    } else if (otherEntries.length > 0) {
      setChooser({ channel, isOpen: true });
    } else {
      void openContactApp(store, person.id, channel, firstEntry.value);
    }
  }

  const chooserSheet = chooser && (
    <ActionSheet
      isOpen={chooser.isOpen}
      title={`${CONTACT_CHANNELS[chooser.channel].title} ${getShortName(person)}`}
      onClose={() => setChooser({ ...chooser, isOpen: false })}
      actions={listContactValues(person, chooser.channel).map(({ label, value }) => ({
        title: value,
        subtitle: label,
        icon: CONTACT_CHANNELS[chooser.channel].icon,
        onPress: () => void openContactApp(store, person.id, chooser.channel, value),
      }))}
    />
  );

  return { launchContact, chooserSheet };
}

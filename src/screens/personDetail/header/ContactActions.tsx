import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { listContactValues } from '../../../domain/contact/createContactUrl';
import { getMoments } from '../../../domain/data/appData';
import type { Person } from '../../../domain/people/person';
import { hasContactMoment } from '../../../domain/timeline/hasContactMoment';
import { recordContact } from '../../../store/actions/moments';
import { useStore, useStoreState } from '../../../store/storeContext';
import { spacing } from '../../../theme/metrics';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';
import { CONTACT_CHANNELS } from '../../contact/contactChannels';
import { useContactLauncher } from '../../contact/useContactLauncher';

const CHANNELS = ['call', 'message', 'email'] as const;

/** "Talked today", and a button for each way in which the person can be reached. */
export function ContactActions({ person }: { person: Person }): ReactElement {
  const store = useStore();
  const isStacked = useIsNarrowLayout();
  const { launchContact, chooserSheet } = useContactLauncher(person);
  const isRecorded = useStoreState(({ data, today }) =>
    hasContactMoment(getMoments(data, person.id), today),
  );

  return (
    <View style={styles.row}>
      <Button
        title={isRecorded ? 'Noted for today' : 'Talked today'}
        variant={isRecorded ? 'tonal' : 'primary'}
        icon={Check}
        onPress={() => recordContact(store, person.id)}
        style={isStacked ? styles.stackedButton : styles.button}
      />
      {CHANNELS.filter((channel) => listContactValues(person, channel).length > 0).map(
        (channel) => (
          <IconButton
            key={channel}
            icon={CONTACT_CHANNELS[channel].icon}
            label={CONTACT_CHANNELS[channel].title}
            isOutlined
            onPress={() => launchContact(channel)}
          />
        ),
      )}
      {chooserSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  button: { flex: 1, paddingHorizontal: spacing.md },
  stackedButton: { width: '100%' },
});

import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import type { Person } from '../../domain/people/person';
import { recordContact } from '../../store/actions/moments';
import { useStore } from '../../store/storeContext';
import { spacing } from '../../theme/metrics';
import { useContactLauncher } from '../contact/useContactLauncher';

interface BirthdayActionsProps {
  person: Person;
  /** Once contact is logged, no button is primary and "Talked today" is not offered. */
  isContactedToday: boolean;
}

/** Message and Call for a person with a number, and otherwise the next most useful two actions. */
export function BirthdayActions({ person, isContactedToday }: BirthdayActionsProps): ReactElement {
  const store = useStore();
  const navigation = useNavigation();
  const { launchContact, chooserSheet } = useContactLauncher(person);
  const { id: personId, name, phones, emails } = person;

  const actions: ButtonProps[] = [];
  if (phones.length > 0) {
    actions.push(
      {
        title: 'Message',
        label: `Message ${name}`,
        icon: MessageCircle,
        onPress: () => launchContact('message'),
      },
      { title: 'Call', label: `Call ${name}`, icon: Phone, onPress: () => launchContact('call') },
    );
  } else if (emails.length > 0) {
    actions.push({
      title: 'Email',
      label: `Email ${name}`,
      icon: Mail,
      onPress: () => launchContact('email'),
    });
  }
  if (phones.length === 0 && !isContactedToday) {
    actions.push({
      title: 'Talked today',
      label: `Talked today with ${name} on their birthday`,
      icon: Check,
      onPress: () => recordContact(store, personId),
    });
  }
  if (actions.length < 2) {
    actions.push({
      title: 'Add number',
      label: `Add number for ${name}`,
      onPress: () => navigation.navigate('PersonEditor', { personId, section: 'contactDetails' }),
    });
  }

  return (
    <View style={styles.row}>
      {actions.map((action, index) => (
        <Button
          key={action.title}
          {...action}
          variant={index === 0 && !isContactedToday ? 'primary' : 'secondary'}
          style={styles.button}
        />
      ))}
      {chooserSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '46%', borderWidth: 0, paddingHorizontal: spacing.md },
});

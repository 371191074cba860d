import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { useSheetCloseGuard } from '../../components/overlays/sheetContext';
import { Text } from '../../components/Text';
import type { ContactAttempt } from '../../domain/contact/contactAttempt';
import { countDaysBetween } from '../../domain/dates/calendarDate';
import { formatDaysAgo } from '../../domain/formatting/durations';
import { momentSchema } from '../../domain/moments/moment';
import type { Person } from '../../domain/people/person';
import { logContactAttempt } from '../../store/contact/logContactAttempt';
import { useStore, useToday } from '../../store/storeContext';
import { spacing } from '../../theme/metrics';
import { NoteField } from '../momentEditor/NoteField';
import { CONTACT_CHANNELS } from './contactChannels';

const formSchema = v.pick(momentSchema, ['note']);

interface ContactLogFormProps {
  attempt: ContactAttempt;
  person: Person;
  onClose: () => void;
}

export function ContactLogForm({ attempt, person, onClose }: ContactLogFormProps): ReactElement {
  const store = useStore();
  // Travelling west can put today before the day of the attempt.
  const daysAgo = Math.max(0, countDaysBetween(attempt.date, useToday()));
  const { title, icon } = CONTACT_CHANNELS[attempt.channel];
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: { note: '' },
  });
  useSheetCloseGuard(formState.isDirty);

  const submitForm = handleSubmit(({ note }) => {
    logContactAttempt(store, attempt, note);
    onClose();
  });

  return (
    <>
      <View style={styles.person}>
        <Avatar person={person} />
        <View style={styles.text}>
          <Text variant="bodyStrong">{person.name}</Text>
          <Text variant="secondary">{`${title} · ${formatDaysAgo(daysAgo)}`}</Text>
        </View>
      </View>
      <Controller
        control={control}
        name="note"
        render={({ field, fieldState }) => (
          <NoteField
            value={field.value ?? ''}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Button title={`Log ${title.toLowerCase()}`} icon={icon} onPress={() => void submitForm()} />
      {!formState.isDirty && <Button title="Not this time" variant="secondary" onPress={onClose} />}
    </>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

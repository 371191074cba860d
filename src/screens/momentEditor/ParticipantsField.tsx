import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AvatarStack } from '../../components/AvatarStack';
import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { describeParticipants } from '../../domain/timeline/describeParticipants';
import { useStoreState } from '../../store/storeContext';
import { spacing } from '../../theme/metrics';
import { ParticipantPicker } from './ParticipantPicker';

interface ParticipantsFieldProps {
  personIds: readonly string[];
  onChange: (personIds: string[]) => void;
  error?: string;
}

/** Shows who gets the new moment, and opens the picker that changes them. */
export function ParticipantsField({
  personIds,
  onChange,
  error,
}: ParticipantsFieldProps): ReactElement {
  const people = useStoreState(({ data }) => data.people);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const participants = personIds.flatMap((personId) => people.get(personId) ?? []);
  const closePicker = (): void => setIsPickerOpen(false);

  return (
    <FieldFrame error={error} style={styles.frame}>
      <View style={styles.row}>
        <AvatarStack people={participants} />
        <Text variant="secondary" numberOfLines={2} style={styles.summary}>
          {describeParticipants(participants)}
        </Text>
        <Button
          title={participants.length > 1 ? 'Change' : 'Add people'}
          label={participants.length > 1 ? 'Change people' : 'Add people'}
          variant="plain"
          isCompact
          onPress={() => setIsPickerOpen(true)}
          style={styles.button}
        />
      </View>
      <Sheet isOpen={isPickerOpen} title="Who was there?" isTall onClose={closePicker}>
        <ParticipantPicker initialPersonIds={personIds} onChange={onChange} onDone={closePicker} />
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { marginTop: -spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  summary: { flex: 1, minWidth: 120 },
  button: { marginHorizontal: -spacing.sm },
});

import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Gift from 'lucide-react-native/icons/gift';
import Moon from 'lucide-react-native/icons/moon';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getLastContactDate } from '../../domain/contact/contactStatus';
import { getMoments } from '../../domain/data/appData';
import { joinLabels } from '../../domain/formatting/joinLabels';
import type { Person } from '../../domain/people/person';
import { useStoreState } from '../../store/storeContext';
import { spacing } from '../../theme/metrics';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { usePersonLocalTime } from '../timeZones/usePersonLocalTime';
import { BirthdayActions } from './BirthdayActions';
import { Confetti } from './Confetti';
import { IconLine } from './IconLine';

interface BirthdayCardProps {
  person: Person;
  /** "Turns 34" */
  description: string;
}

export const BirthdayCard = memo(function BirthdayCard({
  person,
  description,
}: BirthdayCardProps): ReactElement {
  const navigation = useNavigation();
  const isStacked = useIsLargeText();
  const localTime = usePersonLocalTime(person);
  const isContactedToday = useStoreState(
    ({ data, today }) => getLastContactDate(person, getMoments(data, person.id), today) === today,
  );
  const details = [description];
  if (localTime) details.push(`${localTime.timeText} in ${localTime.locationName}`);
  const giftIdeasText = joinLabels(...person.giftIdeas.map(({ title }) => title));

  return (
    <Card tint="accent" style={styles.card}>
      <Confetti />
      <Touchable
        label={[person.name, ...details].join(', ')}
        onPress={() => navigation.navigate('PersonDetail', { personId: person.id })}
        style={isStacked ? styles.stackedPerson : styles.person}
      >
        <Avatar person={person} size={60} ringWidth={3} />
        <View style={!isStacked && styles.text}>
          <Text variant="heading">{person.name}</Text>
          <Text variant="secondary">{isStacked ? details.join('\n') : joinLabels(...details)}</Text>
        </View>
      </Touchable>
      {giftIdeasText !== '' && (
        <IconLine icon={Gift} color="text" text={`Gift ideas: ${giftIdeasText}`} />
      )}
      {isContactedToday && (
        <IconLine icon={Check} color="success" text="You’ve been in touch today" />
      )}
      {!isContactedToday && localTime?.isNight && <IconLine icon={Moon} text="It’s night there" />}
      <BirthdayActions person={person} isContactedToday={isContactedToday} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md, overflow: 'hidden' },
  person: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedPerson: { alignItems: 'flex-start', gap: spacing.sm },
  // Keeps the text clear of the confetti.
  text: { flex: 1, gap: 2, paddingRight: spacing.screen },
});

import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { DateBadge } from '../../components/DateBadge';
import { useLocale } from '../../components/localeContext';
import { Text } from '../../components/Text';
import type { PersonEvent } from '../../domain/events/listEvents';
import { joinLabels, joinWithCommas } from '../../domain/formatting/joinLabels';
import { getShortName } from '../../domain/people/names';
import { useToday } from '../../store/storeContext';
import { radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

/** A birthday or important date during a trip, with what helps to choose a present. */
export function TripEventCard({ event }: { event: PersonEvent }): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const { formatDate } = useLocale();
  const isPast = event.date < useToday();
  const { person } = event;
  const title = getEventTitle(event, isPast);
  const giftText = isPast ? '' : joinLabels(...person.giftIdeas.map((idea) => idea.title));
  const sizeText = isPast
    ? ''
    : joinLabels(...person.sizes.map(({ label, value }) => `${label}\u00A0${value}`));
  const label = joinWithCommas(
    title,
    formatDate(event.date, 'weekdayDayMonth'),
    giftText,
    sizeText,
  );

  return (
    <Card
      tint="accent"
      style={styles.card}
      action={{
        label,
        onPress: () => navigation.navigate('PersonDetail', { personId: person.id }),
      }}
    >
      <View style={styles.header}>
        <DateBadge date={event.date} />
        <View style={styles.headerText}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary">{formatDate(event.date, 'weekday')}</Text>
        </View>
      </View>
      {(giftText !== '' || sizeText !== '') && (
        <View style={styles.gifts}>
          <CardLabel icon={giftText ? Gift : Shirt} title={giftText ? 'Gift ideas' : 'Sizes'} />
          {giftText !== '' && <Text>{giftText}</Text>}
          {sizeText !== '' && <Text variant={giftText ? 'secondary' : 'body'}>{sizeText}</Text>}
        </View>
      )}
    </Card>
  );
}

function getEventTitle({ person, label, age }: PersonEvent, isPast: boolean): string {
  const name = getShortName(person);
  if (label !== null) return `${name} · ${label}`;
  if (age === null) return `${name}’s birthday`;
  return `${name} ${isPast ? 'turned' : 'turns'} ${age}`;
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { padding: spacing.md, gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: 5 },
  headerText: { flex: 1 },
  gifts: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
}));

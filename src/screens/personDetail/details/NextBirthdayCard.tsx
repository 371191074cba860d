import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../../components/localeContext';
import { Text } from '../../../components/Text';
import type { NextBirthday } from '../../../domain/events/occurrences';
import { formatDaysUntil } from '../../../domain/formatting/durations';
import { getShortName } from '../../../domain/people/names';
import type { Person } from '../../../domain/people/person';
import { DetailCard } from './DetailCard';

interface NextBirthdayCardProps {
  person: Person;
  birthday: NextBirthday;
}

export function NextBirthdayCard({ person, birthday }: NextBirthdayCardProps): ReactElement {
  const { formatDate } = useLocale();
  const { date, daysUntil, age } = birthday;
  const { isDeceased } = person;
  const headline = isDeceased ? formatDate(date, 'dayMonth') : formatDaysUntil(daysUntil);
  const lines = isDeceased ? [] : [formatDate(date, 'shortWeekdayDayMonth')];
  if (age !== null) {
    lines.push(isDeceased ? `${getShortName(person)} would have turned ${age}` : `Turns ${age}`);
  }

  return (
    <DetailCard personId={person.id} section="birthday" summary={[headline, ...lines]}>
      <Text variant="heading" color={daysUntil === 0 && !isDeceased ? 'accent' : 'text'}>
        {headline}
      </Text>
      {lines.length > 0 && (
        <View style={styles.lines}>
          {lines.map((line) => (
            <Text key={line} variant="secondary">
              {line}
            </Text>
          ))}
        </View>
      )}
    </DetailCard>
  );
}

// Aligns the lines with those of the card beside this one.
const styles = StyleSheet.create({ lines: { marginTop: 'auto' } });

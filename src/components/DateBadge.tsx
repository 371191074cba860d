import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type CalendarDate, getDateParts } from '../domain/dates/calendarDate';
import { useLocale } from './localeContext';
import { Text } from './Text';

/** The month above the day, as wide as an avatar. Include the date in the row's label. */
export function DateBadge({ date }: { date: CalendarDate }): ReactElement {
  const { formatDate } = useLocale();
  return (
    <View style={styles.badge}>
      <Text variant="caption" color="accent" style={styles.month}>
        {formatDate(date, 'shortMonth')}
      </Text>
      <Text variant="heading">{getDateParts(date).day}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 44, alignItems: 'center' },
  month: { textTransform: 'uppercase', letterSpacing: 0.4, marginBottom: -2 },
});

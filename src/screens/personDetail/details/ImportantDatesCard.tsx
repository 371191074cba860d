import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../../components/localeContext';
import { Text } from '../../../components/Text';
import { countDaysBetween } from '../../../domain/dates/calendarDate';
import { getNextOccurrence } from '../../../domain/events/occurrences';
import { formatDaysUntil, formatDuration } from '../../../domain/formatting/durations';
import type { ImportantDate, Person } from '../../../domain/people/person';
import { useToday } from '../../../store/storeContext';
import { DetailCard } from './DetailCard';

export function ImportantDatesCard({ person }: { person: Person }): ReactElement {
  const { formatDate } = useLocale();
  const today = useToday();

  function describeDate(importantDate: ImportantDate): string {
    const dateText = formatDate(importantDate.date, 'dayMonthYear');
    const nextDate = getNextOccurrence(importantDate, today);
    if (nextDate === null) return dateText;
    const dayCount = countDaysBetween(today, nextDate);
    const delayText = dayCount <= 1 ? formatDaysUntil(dayCount) : `in ${formatDuration(dayCount)}`;
    return `${dateText} · ${importantDate.yearly ? 'yearly, next ' : ''}${delayText}`;
  }

  const rows = person.importantDates.map((date) => ({ ...date, description: describeDate(date) }));
  return (
    <DetailCard
      personId={person.id}
      section="importantDates"
      summary={rows.map(({ label, description }) => `${label} ${description}`)}
    >
      {rows.map(({ id, label, description }) => (
        <View key={id}>
          <Text>{label}</Text>
          <Text variant="secondary">{description}</Text>
        </View>
      ))}
    </DetailCard>
  );
}

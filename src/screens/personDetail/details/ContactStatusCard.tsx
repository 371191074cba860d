import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../../components/localeContext';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import type { ContactInterval } from '../../../domain/contact/contactInterval';
import { getContactStatus } from '../../../domain/contact/contactStatus';
import { formatContactInterval, formatDueStatus } from '../../../domain/formatting/durations';
import { formatLastContact } from '../../../domain/formatting/formatLastContact';
import { getShortName } from '../../../domain/people/names';
import type { Person } from '../../../domain/people/person';
import { useAppData, useToday } from '../../../store/storeContext';
import { DetailCard } from './DetailCard';

export function ContactStatusCard({ person }: { person: Person }): ReactElement {
  const { formatShortDate } = useLocale();
  const today = useToday();
  const { lastContactDate, interval, daysUntilDue, isSnoozed } = getContactStatus(
    person,
    useAppData(),
    today,
  );
  const isOverdue = daysUntilDue !== null && daysUntilDue < 0 && !isSnoozed;
  const headline = daysUntilDue === null ? 'No reminders' : formatDueStatus(daysUntilDue);

  const lines = [
    lastContactDate ? formatLastContact(lastContactDate, today) : 'No contact noted yet',
    ...describeInterval(interval, person),
  ];
  if (isSnoozed && daysUntilDue !== null && person.snoozedUntil !== null) {
    lines.unshift(`Snoozed until ${formatShortDate(person.snoozedUntil, today)}`);
  }

  return (
    <DetailCard personId={person.id} section="contactInterval" summary={[headline, ...lines]}>
      <Text variant="heading" color={isOverdue ? 'warning' : 'text'}>
        {headline}
      </Text>
      {daysUntilDue !== null && interval.days !== null && !isSnoozed && (
        <View aria-hidden>
          <ProgressBar
            label="Time since the last contact"
            fraction={1 - daysUntilDue / interval.days}
            color={isOverdue ? 'warning' : 'success'}
          />
        </View>
      )}
      <View>
        {lines.map((line) => (
          <Text key={line} variant="secondary">
            {line}
          </Text>
        ))}
      </View>
    </DetailCard>
  );
}

/** Returns the lines that state the interval and where it comes from. */
function describeInterval({ days, source }: ContactInterval, person: Person): string[] {
  if (person.isArchived) return ['Paused while archived'];
  if (source === 'default') return [`${formatContactInterval(days)} (default)`];
  const sourceText =
    source === 'person' ? `Set for ${getShortName(person)}` : `From ${source.name}`;
  return days === null ? [sourceText] : [formatContactInterval(days), sourceText];
}

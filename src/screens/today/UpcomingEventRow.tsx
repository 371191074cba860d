import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { Avatar } from '../../components/Avatar';
import { DateBadge } from '../../components/DateBadge';
import { ListRow } from '../../components/lists/ListRow';
import { useLocale } from '../../components/localeContext';
import { Text } from '../../components/Text';
import { countDaysBetween } from '../../domain/dates/calendarDate';
import { describeEvent, isCelebratedBirthday } from '../../domain/events/describeEvent';
import type { PersonEvent } from '../../domain/events/listEvents';
import { formatDaysUntil } from '../../domain/formatting/durations';
import { joinWithCommas } from '../../domain/formatting/joinLabels';
import { useToday } from '../../store/storeContext';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { useEarlyBirthdayNotice } from '../timeZones/useEarlyBirthdayNotice';

type UpcomingEventRowProps = Omit<PersonEvent, 'key'>;

export const UpcomingEventRow = memo(function UpcomingEventRow(
  event: UpcomingEventRowProps,
): ReactElement {
  const { person, date } = event;
  const navigation = useNavigation();
  const { formatDate } = useLocale();
  const isNarrow = useIsNarrowLayout();
  const description = describeEvent(event);
  const daysUntilText = formatDaysUntil(countDaysBetween(useToday(), date));
  const earlyBirthdayNotice = useEarlyBirthdayNotice(person);
  const notice = isCelebratedBirthday(event) ? earlyBirthdayNotice : null;
  const label = joinWithCommas(
    person.name,
    description,
    daysUntilText,
    formatDate(date, 'dayMonth'),
    notice,
  );
  return (
    <ListRow
      title={person.name}
      subtitle={person.isDeceased ? description : `${description} · ${daysUntilText}`}
      label={label}
      leading={<DateBadge date={date} />}
      trailing={!isNarrow && <Avatar person={person} size={36} />}
      onPress={() => navigation.navigate('PersonDetail', { personId: person.id })}
    >
      {notice && (
        <Text variant="secondary" color="accent">
          {notice}
        </Text>
      )}
    </ListRow>
  );
});

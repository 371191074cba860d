import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { getLastContactDate } from '../../domain/contact/contactStatus';
import { getMoments } from '../../domain/data/appData';
import { countDaysBetween } from '../../domain/dates/calendarDate';
import { formatDaysAgo } from '../../domain/formatting/durations';
import type { Person } from '../../domain/people/person';
import { useStoreState, useToday } from '../../store/storeContext';

export const ResidentRow = memo(function ResidentRow({ person }: { person: Person }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const moments = useStoreState((state) => getMoments(state.data, person.id));
  const lastContactDate = person.isDeceased ? null : getLastContactDate(person, moments, today);
  return (
    <ListRow
      title={person.name}
      subtitle={
        lastContactDate &&
        `Talked ${formatDaysAgo(Math.max(0, countDaysBetween(lastContactDate, today)))}`
      }
      leading={<Avatar person={person} />}
      hasChevron
      onPress={() => navigation.navigate('PersonDetail', { personId: person.id })}
    />
  );
});

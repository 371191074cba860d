import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/lists/ListRow';
import { getLastContactDate } from '../../domain/contact/contactStatus';
import { getMoments } from '../../domain/data/appData';
import { formatLastContact } from '../../domain/formatting/formatLastContact';
import type { Person } from '../../domain/people/person';
import { useStoreState, useToday } from '../../store/storeContext';

export const ResidentRow = memo(function ResidentRow({ person }: { person: Person }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const moments = useStoreState(({ data }) => getMoments(data, person.id));
  const lastContactDate = person.isDeceased ? null : getLastContactDate(person, moments, today);
  return (
    <ListRow
      title={person.name}
      subtitle={lastContactDate && formatLastContact(lastContactDate, today)}
      leading={<Avatar person={person} />}
      hasChevron
      onPress={() => navigation.navigate('PersonDetail', { personId: person.id })}
    />
  );
});

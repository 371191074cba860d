import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';

import { Avatar } from '../../components/Avatar';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import type { Person } from '../../domain/people/person';
import { usePersonLocalTime } from '../locations/usePersonLocalTime';
import { IconLine } from './IconLine';

interface PersonTaskRowProps extends Pick<
  ListRowProps,
  'subtitleColor' | 'action' | 'onLongPress'
> {
  person: Person;
  subtitle: string;
}

/** A row for someone to contact now. It shows their local time and opens their profile. */
export function PersonTaskRow({ person, ...rowProps }: PersonTaskRowProps): ReactElement {
  const navigation = useNavigation();
  const localTime = usePersonLocalTime(person);
  const labelParts = [person.name, rowProps.subtitle];
  if (localTime) labelParts.push(`${localTime.timeText} in ${localTime.locationName}`);
  if (localTime?.isNight) labelParts.push('night there');
  return (
    <ListRow
      {...rowProps}
      title={person.name}
      label={labelParts.join(', ')}
      leading={<Avatar person={person} />}
      onPress={() => navigation.navigate('PersonDetail', { personId: person.id })}
    >
      {localTime && (
        <IconLine icon={localTime.isNight ? Moon : Clock} text={`${localTime.timeText} there`} />
      )}
    </ListRow>
  );
}

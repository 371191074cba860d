import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { StatusView } from '../../components/StatusView';
import { NO_PEOPLE_FILTER, type PeopleFilter } from '../../domain/people/filterPeople';

interface PeopleEmptyStateProps {
  hasPeople: boolean;
  filter: PeopleFilter;
  onChangeFilter: (values: Partial<PeopleFilter>) => void;
}

export function PeopleEmptyState({
  hasPeople,
  filter,
  onChangeFilter,
}: PeopleEmptyStateProps): ReactElement {
  const navigation = useNavigation();
  const query = filter.query.trim();
  const isFiltered =
    query !== '' ||
    filter.circleIds.length > 0 ||
    filter.location !== null ||
    filter.isArchivedOnly;

  if (!hasPeople) {
    return (
      <StatusView
        icon={Users}
        title="No one here yet"
        message="Tap + to add someone you’d like to stay close to, or bring in your contacts."
      >
        <Button
          title="Import contacts"
          variant="secondary"
          onPress={() => navigation.navigate('ContactImport')}
        />
      </StatusView>
    );
  }
  if (!isFiltered) {
    return (
      <StatusView icon={Archive} tint="yellow" title="Everyone is archived">
        <Button
          title="Show archived people"
          variant="secondary"
          onPress={() => onChangeFilter({ isArchivedOnly: true })}
        />
      </StatusView>
    );
  }
  return (
    <StatusView
      icon={SearchX}
      tint="blue"
      title="No people match"
      message="Try another spelling, or fewer filters."
    >
      <Button
        title="Clear filters"
        variant="secondary"
        onPress={() => onChangeFilter(NO_PEOPLE_FILTER)}
      />
    </StatusView>
  );
}

import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/fields/SearchField';
import { ChoiceRow } from '../../components/lists/ChoiceRow';
import { SheetList } from '../../components/overlays/SheetList';
import { StatusView } from '../../components/StatusView';
import { Text } from '../../components/Text';
import { toggleSetItem } from '../../domain/data/toggleSetItem';
import { formatPersonCount } from '../../domain/formatting/formatCount';
import { sortPeopleByName } from '../../domain/people/sortPeopleByName';
import { searchPeople } from '../../domain/search/searchPeople';
import { useStoreState } from '../../store/storeContext';
import { spacing } from '../../theme/metrics';
import { useSearchScope } from '../people/useSearchScope';

interface ParticipantPickerProps {
  initialPersonIds: readonly string[];
  onChange: (personIds: string[]) => void;
  onDone: () => void;
}

/** Lists the people chosen before it opened first. Archived people appear only in a search. */
export function ParticipantPicker({
  initialPersonIds,
  onChange,
  onDone,
}: ParticipantPickerProps): ReactElement {
  const people = useStoreState(({ data }) => data.people);
  const [query, setQuery] = useState('');
  const searchScope = useSearchScope(people, query);
  const [initialIds] = useState(() => new Set(initialPersonIds));
  const [selectedIds, setSelectedIds] = useState(initialIds);

  const listedPeople = useMemo(() => {
    if (query.trim() !== '') return searchPeople(people, query, searchScope);
    const sortedPeople = sortPeopleByName(people);
    return [
      ...sortedPeople.filter(({ id }) => initialIds.has(id)),
      ...sortedPeople.filter(({ id, isArchived }) => !isArchived && !initialIds.has(id)),
    ];
  }, [people, query, searchScope, initialIds]);

  function togglePerson(personId: string): void {
    const nextIds = toggleSetItem(selectedIds, personId);
    setSelectedIds(nextIds);
    onChange([...nextIds]);
  }

  return (
    <>
      <SearchField label="Search by name" value={query} onChangeText={setQuery} />
      <View style={styles.summary}>
        <Text variant="secondary" style={styles.count}>
          {formatPersonCount(selectedIds.size)} chosen
        </Text>
        <Button title="Done" isCompact onPress={onDone} />
      </View>
      <SheetList
        data={listedPeople}
        keyExtractor={({ id }) => id}
        keyboardDismissMode="on-drag"
        renderItem={({ item: person }) => (
          <ChoiceRow
            role="checkbox"
            isSelected={selectedIds.has(person.id)}
            title={person.name}
            subtitle={person.city}
            leading={<Avatar person={person} size={40} />}
            onPress={() => togglePerson(person.id)}
          />
        )}
        ListEmptyComponent={
          <StatusView icon={SearchX} title="No people match" message="Try another spelling." />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  count: { flex: 1 },
});

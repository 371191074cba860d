import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useDeferredValue, useMemo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SearchField } from '../../components/fields/SearchField';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { filterPeople } from '../../domain/people/filterPeople';
import { useStoreState } from '../../store/storeContext';
import { spacing } from '../../theme/metrics';
import { AddPersonButton } from './AddPersonButton';
import { FilterChips } from './FilterChips';
import { PeopleEmptyState } from './PeopleEmptyState';
import { PeopleHeader } from './PeopleHeader';
import { PeopleList } from './PeopleList';
import { SelectionActions } from './selection/SelectionActions';
import { useSelection } from './selection/useSelection';
import { usePeopleFilter } from './usePeopleFilter';
import { useSearchScope } from './useSearchScope';

export function PeopleScreen(): ReactElement {
  const navigation = useNavigation();
  const people = useStoreState(({ data }) => data.people);
  const [filter, updateFilter] = usePeopleFilter();
  // The field and the chips respond first, and the list follows.
  const listFilter = useDeferredValue(filter);
  const searchScope = useSearchScope(people, listFilter.query);
  const result = useMemo(
    () => filterPeople(people, listFilter, searchScope),
    [people, listFilter, searchScope],
  );
  const selection = useSelection();
  const isSelecting = selection.selectedIds !== null;
  const { query, ...chipFilter } = filter;

  const openPerson = useCallback(
    (personId: string) => {
      Keyboard.dismiss();
      navigation.navigate('PersonDetail', { personId });
    },
    [navigation],
  );
  // After a search that found nobody, the query is most likely the name to add.
  const openEditor = (): void =>
    navigation.navigate('PersonEditor', {
      initialName: result.personCount === 0 ? query.trim() : '',
    });

  return (
    <Screen>
      <View style={styles.header}>
        <PeopleHeader result={result} selection={selection} />
        {people.size > 0 && (
          <SearchField
            label="Search people"
            placeholder="Search names, places, notes"
            value={query}
            onChangeText={(text) => updateFilter({ query: text })}
          />
        )}
      </View>
      {people.size > 0 && <FilterChips {...chipFilter} onChange={updateFilter} />}
      {/* A search of names alone does not show that nobody matches. */}
      {result.personCount > 0 || searchScope === 'names' ? (
        <PeopleList
          result={result}
          filter={listFilter}
          selectedIds={selection.selectedIds}
          onPressPerson={isSelecting ? selection.togglePerson : openPerson}
          onLongPressPerson={selection.togglePerson}
        />
      ) : (
        <ScrollContent>
          <PeopleEmptyState
            hasPeople={people.size > 0}
            filter={listFilter}
            onChangeFilter={updateFilter}
          />
        </ScrollContent>
      )}
      {!isSelecting && <AddPersonButton onPress={openEditor} />}
      <SelectionActions {...selection} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.screen },
});

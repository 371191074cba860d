import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { TabTitle } from '../../components/layout/TabTitle';
import { formatPersonCount } from '../../domain/formatting/formatCount';
import type { FilteredPeople } from '../../domain/people/filterPeople';
import { spacing } from '../../theme/metrics';
import type { Selection } from './selection/useSelection';

interface PeopleHeaderProps {
  result: FilteredPeople;
  selection: Selection;
}

/** The title and count, with the buttons that start, extend and end a selection. */
export function PeopleHeader({ result, selection }: PeopleHeaderProps): ReactElement {
  const { selectedIds, selectPeople, endSelection } = selection;
  const countText = result.personCount > 0 ? formatPersonCount(result.personCount) : undefined;
  const listIds = (): string[] =>
    result.items.flatMap((item) => (typeof item === 'string' ? [] : item.id));
  const areAllSelected =
    selectedIds !== null &&
    result.items.every((item) => typeof item === 'string' || selectedIds.has(item.id));

  return (
    <TabTitle
      title="People"
      overline={selectedIds ? `${selectedIds.size} selected` : countText}
      trailing={
        <View style={styles.buttons}>
          {selectedIds && (
            <Button
              title={areAllSelected ? 'None' : 'All'}
              label={areAllSelected ? 'Select none' : 'Select all'}
              variant="plain"
              isCompact
              onPress={() => selectPeople(areAllSelected ? [] : [...selectedIds, ...listIds()])}
            />
          )}
          {(selectedIds || result.personCount > 0) && (
            <Button
              title={selectedIds ? 'Done' : 'Select'}
              variant="plain"
              isCompact
              onPress={selectedIds ? endSelection : () => selectPeople([])}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md, marginRight: -spacing.sm },
});

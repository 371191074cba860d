import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import type { FilteredPeople, PeopleFilter } from '../../domain/people/filterPeople';
import type { Person } from '../../domain/people/person';
import { parseSearchTerms } from '../../domain/search/searchPeople';
import { useStoreState } from '../../store/storeContext';
import { spacing } from '../../theme/metrics';
import { ADD_BUTTON_CLEARANCE } from './AddPersonButton';
import { AlphabetIndex } from './AlphabetIndex';
import { PersonListRow } from './PersonListRow';

/** A shorter list is quicker to scroll than to index. */
const MIN_INDEXED_PERSON_COUNT = 16;
const NO_POSITION_MAINTENANCE = { disabled: true };

type Item = Person | string;

interface PeopleListProps {
  result: FilteredPeople;
  filter: PeopleFilter;
  /** `null` outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  onPressPerson: (personId: string) => void;
  onLongPressPerson: (personId: string) => void;
}

export const PeopleList = memo(function PeopleList({
  result,
  filter,
  selectedIds,
  onPressPerson,
  onLongPressPerson,
}: PeopleListProps): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const circles = useStoreState(({ data }) => data.circles);
  const terms = useMemo(() => parseSearchTerms(filter.query), [filter.query]);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<Item>) =>
      typeof item === 'string' ? (
        <Text variant="heading" color="accent" role="heading" style={styles.letter}>
          {item}
        </Text>
      ) : (
        <PersonListRow
          person={item}
          circles={circles}
          terms={terms}
          isSelected={selectedIds?.has(item.id)}
          onPress={onPressPerson}
          onLongPress={onLongPressPerson}
        />
      ),
    [circles, terms, selectedIds, onPressPerson, onLongPressPerson],
  );
  const scrollToIndex = useCallback(
    (index: number) => void listRef.current?.scrollToIndex({ index, animated: false }),
    [],
  );

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={result.items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      {result.letterIndexes.size > 1 && result.personCount >= MIN_INDEXED_PERSON_COUNT && (
        <AlphabetIndex letterIndexes={result.letterIndexes} onSelect={scrollToIndex} />
      )}
    </View>
  );
});

function getItemKey(item: Item): string {
  return typeof item === 'string' ? `letter:${item}` : item.id;
}

function getItemType(item: Item): string {
  return typeof item;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
  letter: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
});

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { SearchField } from '../../components/fields/SearchField';
import { BottomBar } from '../../components/layout/BottomBar';
import { useScreenContentStyle } from '../../components/layout/useScreenContentStyle';
import { StatusView } from '../../components/StatusView';
import { type ImportEntry, searchEntries } from '../../domain/contactMatching/importEntry';
import { formatPersonCount } from '../../domain/formatting/formatCount';
import { spacing } from '../../theme/metrics';
import { PreviewRow } from './PreviewRow';
import { SelectionChips } from './SelectionChips';
import type { EntrySelection } from './useEntrySelection';

interface PreviewListProps {
  entries: readonly ImportEntry[];
  selection: EntrySelection;
  onImport: () => void;
  /** Shown above the list, except during a search. */
  children: ReactNode;
}

export function PreviewList({
  entries,
  selection,
  onImport,
  children,
}: PreviewListProps): ReactElement {
  const { selectedIds, toggleEntry } = selection;
  const [query, setQuery] = useState('');
  const shownEntries = useMemo(() => searchEntries(entries, query), [entries, query]);
  const listRef = useRef<FlashListRef<ImportEntry>>(null);

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search contacts"
          value={query}
          placeholder="Search"
          onChangeText={changeQuery}
        />
      </View>
      <FlashList
        ref={listRef}
        data={shownEntries}
        keyExtractor={({ id }) => id}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useScreenContentStyle()}
        ListHeaderComponent={
          <View style={styles.header}>
            <View style={query === '' ? styles.intro : styles.hidden}>{children}</View>
            {shownEntries.length > 0 && (
              <SelectionChips entries={shownEntries} selection={selection} />
            )}
          </View>
        }
        ListEmptyComponent={
          <StatusView icon={SearchX} title="No contacts match" message="Try another name." />
        }
        renderItem={({ item, index }) => (
          <PreviewRow
            entry={item}
            isFirst={index === 0}
            isLast={index === shownEntries.length - 1}
            isSelected={selectedIds.has(item.id)}
            onToggle={toggleEntry}
          />
        )}
      />
      <BottomBar>
        <Button
          title={
            selectedIds.size > 0
              ? `Import ${formatPersonCount(selectedIds.size)}`
              : 'No one selected'
          }
          isDisabled={selectedIds.size === 0}
          onPress={onImport}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  header: { gap: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  intro: { gap: spacing.md },
  hidden: { display: 'none' },
});

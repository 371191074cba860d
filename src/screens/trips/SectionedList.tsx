import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AVATAR_DIVIDER_INSET, ListGroupItem } from '../../components/ListGroupItem';
import { SectionHeader } from '../../components/SectionHeader';
import { useScreenContentStyle } from '../../components/useScreenContentStyle';
import { spacing } from '../../theme/metrics';

export interface ListEntry {
  /** Unique in the whole list. */
  key: string;
  render: () => ReactElement;
}

export interface ListSection {
  title: string;
  /** `rows` share one card. `cards` draw their own. */
  layout: 'rows' | 'cards';
  entries: readonly ListEntry[];
}

interface SectionedListProps {
  header: ReactElement;
  sections: readonly ListSection[];
  footer?: ReactElement | null;
}

interface ListItem {
  section: ListSection;
  /** `null` for the section's title. */
  entry: ListEntry | null;
}

/** The scrolling body of a screen. It mounts only visible entries, and omits empty sections. */
export function SectionedList({ header, sections, footer }: SectionedListProps): ReactElement {
  const items = sections
    .filter(({ entries }) => entries.length > 0)
    .flatMap((section) => [null, ...section.entries].map((entry) => ({ section, entry })));
  return (
    <FlashList
      data={items}
      keyExtractor={({ section, entry }) => entry?.key ?? section.title}
      getItemType={({ section, entry }) => (entry ? section.layout : 'title')}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={useScreenContentStyle()}
      // A row that moves within its section must not scroll the list after it.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

function renderItem({ item: { section, entry } }: { item: ListItem }): ReactElement {
  if (!entry) {
    return (
      <View style={styles.title}>
        <SectionHeader title={section.title} />
      </View>
    );
  }
  const isFirst = entry === section.entries[0];
  if (section.layout === 'cards') {
    return <View style={!isFirst && styles.card}>{entry.render()}</View>;
  }
  const isLast = entry === section.entries.at(-1);
  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast} dividerInset={AVATAR_DIVIDER_INSET}>
      {entry.render()}
    </ListGroupItem>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.lg },
  card: { paddingTop: spacing.md },
});

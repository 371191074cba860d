import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { SectionHeader, type SectionHeaderProps } from '../layout/SectionHeader';
import { useScreenContentStyle } from '../layout/useScreenContentStyle';
import { AVATAR_DIVIDER_INSET, ListGroupItem } from './ListGroupItem';

interface SectionOptions extends Partial<SectionHeaderProps> {
  /** `rows`, the default, share one card. `cards` draw their own. */
  layout?: 'rows' | 'cards';
  /** Defaults to `AVATAR_DIVIDER_INSET`. */
  dividerInset?: number;
}

/** A section's title, row or card. */
export interface ListCell {
  type: 'title' | 'rows' | 'cards';
  render: () => ReactElement;
}

type ListSection = readonly ListCell[];

interface SectionedListProps {
  header: ReactElement;
  sections: readonly ListSection[];
  footer?: ReactElement | null;
  ref?: Ref<FlashListRef<ListCell>>;
}

/**
 * The scrolling body of a screen, which mounts only the visible cells. Cells are keyed by index, so
 * that after a re-sort their order for a screen reader matches their order on screen.
 */
export function SectionedList({ header, sections, footer, ref }: SectionedListProps): ReactElement {
  return (
    <FlashList
      ref={ref}
      data={sections.flat()}
      getItemType={({ type }) => type}
      renderItem={({ item }) => item.render()}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      contentContainerStyle={useScreenContentStyle()}
      // A change of order must not scroll the list to follow its first row.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

/** Returns a section for `SectionedList`. Without `items`, the title is omitted too. */
export function createListSection<Item>(
  items: readonly Item[],
  renderItem: (item: Item) => ReactElement,
  { title, action, layout = 'rows', dividerInset = AVATAR_DIVIDER_INSET }: SectionOptions = {},
): ListSection {
  function renderCell(item: Item, index: number): ReactElement {
    const isLast = index === items.length - 1;
    if (layout === 'cards') {
      return <View style={isLast ? styles.sectionEnd : styles.card}>{renderItem(item)}</View>;
    }
    return (
      <View style={isLast && styles.sectionEnd}>
        <ListGroupItem isFirst={index === 0} isLast={isLast} dividerInset={dividerInset}>
          {renderItem(item)}
        </ListGroupItem>
      </View>
    );
  }

  const cells = items.map((item, index): ListCell => ({
    type: layout,
    render: () => renderCell(item, index),
  }));
  if (cells.length === 0 || title === undefined) return cells;
  return [
    { type: 'title', render: () => <SectionHeader title={title} action={action} /> },
    ...cells,
  ];
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.lg },
  card: { paddingBottom: spacing.md },
  sectionEnd: { paddingBottom: spacing.lg },
});

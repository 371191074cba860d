import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { AVATAR_DIVIDER_INSET, ListGroupItem } from '../../components/ListGroupItem';
import { useScreenContentStyle } from '../../components/useScreenContentStyle';

interface GroupedListProps<Item> {
  header: ReactElement;
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
}

/**
 * The scrolling body of a screen: a header, then one virtualised card of rows. Rows are keyed by
 * index, so that after a re-sort their order for a screen reader matches their order on screen.
 */
export function GroupedList<Item>({
  header,
  items,
  renderRow,
}: GroupedListProps<Item>): ReactElement {
  return (
    <FlashList
      data={items}
      ListHeaderComponent={header}
      contentContainerStyle={useScreenContentStyle()}
      // A change of order must not scroll the list to follow its first row.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <ListGroupItem
          isFirst={index === 0}
          isLast={index === items.length - 1}
          dividerInset={AVATAR_DIVIDER_INSET}
        >
          {renderRow(item)}
        </ListGroupItem>
      )}
    />
  );
}

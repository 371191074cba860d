import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { AVATAR_DIVIDER_INSET, ListGroupItem } from '../../components/ListGroupItem';
import { useScreenContentStyle } from '../../components/useScreenContentStyle';

interface GroupedListProps<Item> {
  header: ReactElement;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
}

/** The scrolling body of a screen: a header, then one virtualised card of rows. */
export function GroupedList<Item>({
  header,
  items,
  getKey,
  renderRow,
}: GroupedListProps<Item>): ReactElement {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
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

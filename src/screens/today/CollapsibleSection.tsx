import { type ReactElement, type ReactNode, useState } from 'react';
import Animated from 'react-native-reanimated';

import { Button } from '../../components/Button';
import { Section } from '../../components/layout/Section';
import type { RankedList } from '../../domain/today/rankedList';
import { LAYOUT_TRANSITION } from './layoutTransition';

/** Bounds how many rows one tap mounts, however long the list is. */
const PAGE_SIZE = 25;

interface CollapsibleSectionProps<Item> {
  title: string;
  list: RankedList<Item>;
  renderItems: (items: readonly Item[]) => ReactNode;
}

/** Shows the first items of `list` until "See all" is tapped, and nothing for an empty list. */
export function CollapsibleSection<Item>({
  title,
  list,
  renderItems,
}: CollapsibleSectionProps<Item>): ReactElement | null {
  const [pageCount, setPageCount] = useState(0);
  if (list.count === 0) return null;

  const isExpanded = pageCount > 0;
  const items = isExpanded ? list.listAll().slice(0, pageCount * PAGE_SIZE) : list.firstItems;
  const toggleTitle = isExpanded ? 'Show less' : `See all ${list.count}`;
  const toggleAction = {
    title: toggleTitle,
    label: `${toggleTitle}, ${title}`,
    onPress: () => setPageCount(isExpanded ? 0 : 1),
  };
  return (
    <Animated.View layout={LAYOUT_TRANSITION}>
      <Section
        title={title}
        action={list.count > list.firstItems.length ? toggleAction : undefined}
      >
        {renderItems(items)}
        {isExpanded && items.length < list.count && (
          <Button
            title="Show more"
            label={`Show more, ${title}`}
            variant="secondary"
            onPress={() => setPageCount(pageCount + 1)}
          />
        )}
      </Section>
    </Animated.View>
  );
}

import { useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TOP_BAR_HEIGHT } from '../../../components/layout/TopBar';

interface CollapsingHeader {
  scrollOffset: SharedValue<number>;
  /** The scroll offset at which the header has passed completely under the top bar. */
  collapsedOffset: number;
  isCollapsed: boolean;
  /** The space to reserve in the list while the tabs are pinned to the top bar. */
  tabsHeight: number;
  handleTabsLayout(event: LayoutChangeEvent): void;
  handleHeaderLayout(event: LayoutChangeEvent): void;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** Ignores a measured height of 0, which a screen can report while another one covers it. */
export function useCollapsingHeader(): CollapsingHeader {
  const { top } = useSafeAreaInsets();
  const scrollOffset = useSharedValue(0);
  const [collapsedOffset, setCollapsedOffset] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [tabsHeight, setTabsHeight] = useState(0);

  return {
    scrollOffset,
    collapsedOffset,
    isCollapsed,
    tabsHeight,
    handleTabsLayout({ nativeEvent: { layout } }) {
      if (layout.height > 0) setTabsHeight(layout.height);
    },
    handleHeaderLayout({ nativeEvent: { layout } }) {
      if (layout.height > 0) setCollapsedOffset(layout.height - top - TOP_BAR_HEIGHT);
    },
    handleScroll({ nativeEvent: { contentOffset } }) {
      scrollOffset.set(contentOffset.y);
      setIsCollapsed(collapsedOffset > 0 && Math.ceil(contentOffset.y) >= collapsedOffset);
    },
  };
}

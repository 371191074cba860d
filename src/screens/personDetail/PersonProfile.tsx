import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getMoments } from '../../domain/data/appData';
import type { Moment } from '../../domain/moments/moment';
import type { Person } from '../../domain/people/person';
import { listTimelineItems, type TimelineItem } from '../../domain/timeline/listTimelineItems';
import { useStoreState, useToday } from '../../store/storeContext';
import { spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { MomentEditorSheet } from '../momentEditor/MomentEditorSheet';
import { DetailsTab } from './details/DetailsTab';
import { ProfileHeader } from './header/ProfileHeader';
import { type ProfileTab, ProfileTabs } from './header/ProfileTabs';
import { ProfileTopBar } from './header/ProfileTopBar';
import { useCollapsingHeader } from './header/useCollapsingHeader';
import { EmptyTimeline } from './timeline/EmptyTimeline';
import { TimelineRow } from './timeline/TimelineRow';

/** One list holds both tabs, so that the header scrolls with either and keeps its position. */
export function PersonProfile({ person }: { person: Person }): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { height: windowHeight } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const header = useCollapsingHeader();
  const [tab, setTab] = useState<ProfileTab>('details');
  const [editor, setEditor] = useState<{ moment?: Moment } | null>(null);
  const moments = useStoreState(({ data }) => getMoments(data, person.id));
  const items = useMemo(
    () => (tab === 'timeline' ? listTimelineItems(moments, person.importantDates, today) : []),
    [tab, moments, person.importantDates, today],
  );
  const editMoment = useCallback((moment: Moment) => setEditor({ moment }), []);
  const renderItem = useCallback(
    ({ item }: { item: TimelineItem }) => <TimelineRow item={item} onEditMoment={editMoment} />,
    [editMoment],
  );

  function changeTab(nextTab: ProfileTab): void {
    if (nextTab !== tab && header.isCollapsed) {
      listRef.current?.scrollToOffset({ offset: header.collapsedOffset, animated: false });
    }
    setTab(nextTab);
  }

  const addMoment = (): void => setEditor({});
  const tabs = <ProfileTabs tab={tab} onChangeTab={changeTab} onAddMoment={addMoment} />;

  return (
    <View style={styles.screen}>
      <ProfileTopBar person={person} scrollOffset={header.scrollOffset}>
        {header.isCollapsed && tabs}
      </ProfileTopBar>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        onScroll={header.handleScroll}
        scrollEventThrottle={16}
        maintainVisibleContentPosition={{ disabled: true }}
        // A short tab still scrolls far enough to keep the header collapsed.
        contentContainerStyle={{
          minHeight: windowHeight + header.collapsedOffset,
          paddingBottom: bottom + spacing.xl,
        }}
        ListHeaderComponent={
          <>
            <ProfileHeader
              person={person}
              scrollOffset={header.scrollOffset}
              onLayout={header.handleHeaderLayout}
            />
            <View
              onLayout={header.handleTabsLayout}
              style={header.isCollapsed && { height: header.tabsHeight }}
            >
              {!header.isCollapsed && tabs}
            </View>
          </>
        }
        ListEmptyComponent={
          tab === 'details' ? (
            <DetailsTab person={person} onEditMoment={editMoment} />
          ) : (
            <EmptyTimeline person={person} onAddMoment={addMoment} />
          )
        }
      />
      <MomentEditorSheet
        isOpen={editor !== null}
        personIds={[person.id]}
        moment={editor?.moment}
        onClose={() => setEditor(null)}
        onSaved={editor?.moment ? undefined : () => changeTab('timeline')}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // Keeps the top bar's `zIndex` from raising it above sheets and dialogs.
  screen: { flex: 1, isolation: 'isolate', backgroundColor: colors.background },
}));

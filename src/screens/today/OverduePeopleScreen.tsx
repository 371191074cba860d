import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Heart from 'lucide-react-native/icons/heart';
import { type ReactElement, useCallback, useMemo, useRef } from 'react';
import { LayoutAnimation, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from '../../components/Button';
import { LargeTitle } from '../../components/layout/LargeTitle';
import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { useScreenContentStyle } from '../../components/layout/useScreenContentStyle';
import { AVATAR_DIVIDER_INSET, ListGroupItem } from '../../components/lists/ListGroupItem';
import { StatusView } from '../../components/StatusView';
import { formatPersonCount } from '../../domain/formatting/formatCount';
import { buildContactLists } from '../../domain/today/buildContactLists';
import { describeEmptyOverdueList } from '../../domain/today/describeEmptyOverdueList';
import type { DuePerson } from '../../domain/today/listDuePeople';
import { useAppData, useToday } from '../../store/storeContext';
import { MOTION_DURATION_MS, spacing } from '../../theme/metrics';
import type { ScreenProps } from '../routes';
import { OverdueRow } from './OverdueRow';
import { SnoozeSheet } from './SnoozeSheet';
import { useSnoozeControls } from './useSnoozeControls';

const ROW_REMOVAL_ANIMATION = LayoutAnimation.create(
  MOTION_DURATION_MS,
  'easeInEaseOut',
  'opacity',
);

export function OverduePeopleScreen({ navigation }: ScreenProps<'OverduePeople'>): ReactElement {
  const data = useAppData();
  const today = useToday();
  const lists = useMemo(() => buildContactLists(data, today), [data, today]);
  const { count } = lists.overduePeople;
  const { isSnoozeMode, toggleAction, selectedPerson, selectPerson } = useSnoozeControls(count);
  const listRef = useRef<FlashListRef<DuePerson>>(null);
  const isMotionReduced = useReducedMotion();

  const animateRowRemoval = useCallback(() => {
    if (isMotionReduced) return;
    listRef.current?.prepareForLayoutAnimationRender();
    LayoutAnimation.configureNext(ROW_REMOVAL_ANIMATION);
  }, [isMotionReduced]);

  return (
    <Screen>
      <TopBar onBack={navigation.goBack}>
        {count > 0 && <Button {...toggleAction} variant="plain" />}
      </TopBar>
      <FlashList
        ref={listRef}
        data={lists.overduePeople.listAll()}
        keyExtractor={({ person }) => person.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useScreenContentStyle()}
        ListHeaderComponent={
          <View style={styles.header}>
            <LargeTitle
              title="Reach out"
              subtitle={count > 0 ? `${formatPersonCount(count)}, most overdue first` : undefined}
            />
          </View>
        }
        ListEmptyComponent={
          <StatusView icon={Heart} tint="green" {...describeEmptyOverdueList(lists)} />
        }
        renderItem={({ item, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === count - 1}
            dividerInset={AVATAR_DIVIDER_INSET}
          >
            <OverdueRow
              person={item.person}
              daysUntilDue={item.daysUntilDue}
              isSnoozeMode={isSnoozeMode}
              onSnooze={selectPerson}
              onBeforeRecord={animateRowRemoval}
            />
          </ListGroupItem>
        )}
      />
      <SnoozeSheet person={selectedPerson} onClose={() => selectPerson(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.lg } });

import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import type { ScrollViewInstance } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabTitle } from '../../components/layout/TabTitle';
import { useLocale } from '../../components/localeContext';
import { useStoreState, useToday } from '../../store/storeContext';
import { FirstRunView } from './FirstRunView';
import { TodaySections } from './TodaySections';

export function TodayScreen(): ReactElement {
  const { formatDate } = useLocale();
  const today = useToday();
  const hasPeople = useStoreState(({ data }) => data.people.size > 0);
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  useScrollToTop(scrollViewRef);
  return (
    <Screen>
      <ScrollContent ref={scrollViewRef}>
        <TabTitle overline={formatDate(today, 'weekdayDayMonth')} title="Today" />
        {hasPeople ? <TodaySections /> : <FirstRunView />}
      </ScrollContent>
    </Screen>
  );
}

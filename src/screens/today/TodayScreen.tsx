import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import type { ScrollViewInstance } from 'react-native';

import { useLocale } from '../../components/localeContext';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TabTitle } from '../../components/TabTitle';
import { useStoreState, useToday } from '../../store/storeContext';
import { FirstRunView } from './FirstRunView';
import { TodaySections } from './TodaySections';

export function TodayScreen(): ReactElement {
  const { formatDate } = useLocale();
  const today = useToday();
  const hasPeople = useStoreState((state) => state.data.people.size > 0);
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

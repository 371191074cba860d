import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import type { ScrollViewInstance } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabTitle } from '../../components/layout/TabTitle';
import { ListGroup } from '../../components/lists/ListGroup';
import { BackupSection } from './BackupSection';
import { EraseDataRow } from './EraseDataRow';
import { GeneralSection } from './GeneralSection';
import { PeopleSection } from './PeopleSection';
import { RemindersSection } from './RemindersSection';

export function SettingsScreen(): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <ScrollContent ref={scrollViewRef}>
        <TabTitle title="Settings" />
        <BackupSection />
        <PeopleSection />
        <RemindersSection />
        <GeneralSection />
        <ListGroup>
          <EraseDataRow />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}

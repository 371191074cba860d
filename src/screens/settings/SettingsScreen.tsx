import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import type { ScrollViewInstance } from 'react-native';

import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TabTitle } from '../../components/TabTitle';
import { EraseDataRow } from '../recovery/EraseDataRow';
import { BackupSection } from './BackupSection';
import { GeneralSection } from './GeneralSection';
import { PeopleSection } from './PeopleSection';
import { RemindersSection } from './RemindersSection';

export function SettingsScreen(): ReactElement {
  const scrollRef = useRef<ScrollViewInstance>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <ScrollContent ref={scrollRef}>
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

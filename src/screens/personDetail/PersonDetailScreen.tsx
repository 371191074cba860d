import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StatusView } from '../../components/StatusView';
import { TopBar } from '../../components/TopBar';
import { useStoreState } from '../../store/storeContext';
import type { ScreenProps } from '../routes';
import { PersonProfile } from './PersonProfile';

export function PersonDetailScreen({
  navigation,
  route,
}: ScreenProps<'PersonDetail'>): ReactElement {
  const person = useStoreState(({ data }) => data.people.get(route.params.personId));
  if (person) return <PersonProfile key={person.id} person={person} />;

  // An Undo, a merge or a restore can remove the person while this screen is in the stack.
  return (
    <Screen>
      <TopBar onBack={() => navigation.goBack()} />
      <ScrollContent>
        <StatusView
          icon={UserRoundX}
          title="This profile is no longer here"
          message="It was removed, or merged with another one."
        >
          <Button
            title="Go to People"
            onPress={() => navigation.popTo('Tabs', { screen: 'People' })}
          />
        </StatusView>
      </ScrollContent>
    </Screen>
  );
}

import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';

import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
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
    <MissingRecordScreen
      icon={UserRoundX}
      title="This profile is no longer here"
      message="It was removed, or merged with another one."
      action={{
        title: 'Go to People',
        onPress: () => navigation.popTo('Tabs', { screen: 'People' }),
      }}
      onBack={navigation.goBack}
    />
  );
}

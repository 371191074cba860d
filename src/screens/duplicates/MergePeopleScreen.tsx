import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StatusView } from '../../components/StatusView';
import { TopBar } from '../../components/TopBar';
import type { MergeChoices } from '../../domain/duplicates/mergeFields';
import { mergePeople } from '../../store/actions/mergePeople';
import { useStore, useStoreState } from '../../store/storeContext';
import type { ScreenProps } from '../routes';
import { MergeForm } from './MergeForm';

export function MergePeopleScreen({ navigation, route }: ScreenProps<'MergePeople'>): ReactElement {
  const { personIds } = route.params;
  const store = useStore();
  const people = useStoreState(({ data }) => data.people);
  const [first, second] = personIds.map((personId) => people.get(personId));
  // The second person no longer exists while the screen closes.
  const [isMerged, setIsMerged] = useState(false);
  const goBack = (): void => navigation.goBack();

  function mergeAndClose(choices: MergeChoices): void {
    setIsMerged(true);
    mergePeople(store, personIds, choices);
    store.services.haptics.playFeedback('success');
    goBack();
  }

  return (
    <Screen>
      <TopBar onBack={goBack} />
      {first && second ? (
        <MergeForm first={first} second={second} onMerge={mergeAndClose} />
      ) : (
        !isMerged && (
          <ScrollContent>
            <StatusView
              icon={UserX}
              title="Nothing to merge"
              message="One of these people is no longer in Keeper."
            >
              <Button title="Go back" onPress={goBack} />
            </StatusView>
          </ScrollContent>
        )
      )}
    </Screen>
  );
}

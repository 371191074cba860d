import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useState } from 'react';

import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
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
  const [isMerged, setIsMerged] = useState(false);

  function mergeAndClose(choices: MergeChoices): void {
    setIsMerged(true);
    mergePeople(store, personIds, choices);
    store.services.haptics.playFeedback('success');
    navigation.goBack();
  }

  if (!first || !second) {
    return (
      <MissingRecordScreen
        icon={UserX}
        title="Nothing to merge"
        message="One of these people is no longer in Keeper."
        isClosing={isMerged}
        onBack={navigation.goBack}
      />
    );
  }

  return (
    <Screen>
      <TopBar onBack={navigation.goBack} />
      <MergeForm first={first} second={second} onMerge={mergeAndClose} />
    </Screen>
  );
}

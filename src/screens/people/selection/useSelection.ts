import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAndroidBackButton } from '../../../components/useAndroidBackButton';
import { toggleSetItem } from '../../../domain/data/toggleSetItem';
import { useStore, useStoreState } from '../../../store/storeContext';

export interface Selection {
  /** `null` outside selection mode. It holds only people who still exist. */
  selectedIds: ReadonlySet<string> | null;
  /** Enters selection mode with exactly these people selected. */
  selectPeople(personIds: readonly string[]): void;
  togglePerson(personId: string): void;
  endSelection(): void;
}

export function useSelection(): Selection {
  const { haptics } = useStore().services;
  const people = useStoreState(({ data }) => data.people);
  const [chosenIds, setChosenIds] = useState<ReadonlySet<string> | null>(null);
  const selectedIds = useMemo(
    () => chosenIds && new Set([...chosenIds].filter((id) => people.has(id))),
    [chosenIds, people],
  );
  const endSelection = useCallback(() => setChosenIds(null), []);
  const togglePerson = useCallback(
    (personId: string) => {
      // After a search, the keyboard would cover the selection bar.
      Keyboard.dismiss();
      haptics.playFeedback('selection');
      setChosenIds((ids) => toggleSetItem(ids, personId));
    },
    [haptics],
  );
  useAndroidBackButton(useIsFocused() && chosenIds !== null, endSelection);

  return {
    selectedIds,
    selectPeople(personIds) {
      Keyboard.dismiss();
      setChosenIds(new Set(personIds));
    },
    togglePerson,
    endSelection,
  };
}

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { findUnsavedDraft } from '../../store/drafts/personDrafts';
import { useStore } from '../../store/storeContext';

/** Reopens Person Editor when the system ended the app with unsaved values in it. */
export function DraftRestorer(): null {
  const store = useStore();
  const navigation = useNavigation();
  useEffect(() => {
    void findUnsavedDraft(store).then((draft) => {
      if (!draft) return;
      navigation.navigate('PersonEditor', { personId: draft.personId, restoredForm: draft.form });
    });
  }, [store, navigation]);
  return null;
}

import type { ReactElement } from 'react';

import { SwitchRow } from '../../components/lists/SwitchRow';
import { updateSettings } from '../../store/actions/settings';
import { useStore, useStoreState } from '../../store/storeContext';

export function HideNamesRow(): ReactElement {
  const store = useStore();
  const isOn = useStoreState(({ data }) => data.settings.areNotificationNamesHidden);
  return (
    <SwitchRow
      title="Hide names"
      subtitle="Keep them off the lock screen"
      isOn={isOn}
      onChange={(areNotificationNamesHidden) =>
        updateSettings(store, { areNotificationNamesHidden })
      }
    />
  );
}

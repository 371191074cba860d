import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { TaskDialog } from '../../components/overlays/TaskDialog';
import { EMPTY_APP_DATA } from '../../domain/data/appData';
import { replaceUnreadableData } from '../../store/persistence/replaceUnreadableData';
import { useStore } from '../../store/storeContext';

const NEXT_STEP = 'You can then import a backup in Settings.';

/** With `hasUnreadableData`, starting empty destroys that data, so the user must type a word. */
export function StartEmptyButton({
  hasUnreadableData,
}: {
  hasUnreadableData: boolean;
}): ReactElement {
  const store = useStore();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button title="Start empty" variant="plain" onPress={() => setIsConfirming(true)} />
      <TaskDialog
        isOpen={isConfirming}
        title="Start with an empty Keeper?"
        message={
          hasUnreadableData
            ? `The data that couldn’t be read is removed for good. Any snapshots are kept. ${NEXT_STEP}`
            : `Your snapshots stay in Settings until newer ones replace them. ${NEXT_STEP}`
        }
        confirmationWord={hasUnreadableData ? 'DELETE' : undefined}
        confirmTitle="Start empty"
        runningTitle="Starting…"
        failureMessage="Keeper couldn’t write to this phone. Free up some space, or restart the phone, then try again."
        runTask={() => replaceUnreadableData(store, EMPTY_APP_DATA)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/lists/ListRow';
import { TaskDialog } from '../../components/overlays/TaskDialog';
import { eraseAllData } from '../../store/actions/eraseAllData';
import { useStore } from '../../store/storeContext';
import { showToast } from '../../store/toasts';

export function EraseDataRow(): ReactElement {
  const store = useStore();
  const [isConfirming, setIsConfirming] = useState(false);

  async function eraseData(): Promise<void> {
    if (!(await eraseAllData(store))) throw new Error('eraseAllData did not complete');
    showToast(store, 'All data erased');
  }

  return (
    <>
      <ListRow
        title="Erase all data"
        titleColor="danger"
        leading={<IconBadge icon={Trash} tint="orange" />}
        onPress={() => setIsConfirming(true)}
      />
      <TaskDialog
        isOpen={isConfirming}
        title="Erase all data?"
        message="Every person, moment, photo, trip and snapshot is removed from this phone. This can’t be undone. Backups you’ve exported are not affected."
        confirmationWord="DELETE"
        confirmTitle="Erase everything"
        runningTitle="Erasing…"
        failureMessage="Some data is still on this phone. Free up some space, then try again."
        runTask={eraseData}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

import type { ReactElement } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardChangesDialogProps {
  isOpen: boolean;
  onClose: () => void;
  onConfirm: () => void;
}

export function DiscardChangesDialog(props: DiscardChangesDialogProps): ReactElement {
  return (
    <ConfirmDialog
      title="Discard changes?"
      message="What you entered hasn’t been saved."
      confirmTitle="Discard"
      cancelTitle="Keep editing"
      isDestructive
      {...props}
    />
  );
}

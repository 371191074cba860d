import type { ReactElement } from 'react';

import { Button } from '../Button';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'children'> {
  confirmTitle: string;
  cancelTitle?: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
}

export function ConfirmDialog({
  confirmTitle,
  cancelTitle = 'Cancel',
  isDestructive = false,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog {...dialogProps}>
      <Button
        title={confirmTitle}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => {
          dialogProps.onClose();
          onConfirm();
        }}
      />
      <Button title={cancelTitle} variant="secondary" onPress={dialogProps.onClose} />
    </Dialog>
  );
}

import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { DiscardChangesDialog } from './DiscardChangesDialog';
import { Overlay } from './Overlay';
import { SheetContext } from './sheetContext';
import { SheetPanel } from './SheetPanel';

export interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Gives a fixed height and no scrolling, for content that ends in a `SheetList`. */
  isTall?: boolean;
  /**
   * Mounted anew on each opening, through a portal. Keep the state of a text field in a child
   * component: state above the portal arrives one render late, which moves the cursor. Contexts of
   * the calling screen do not reach it, so pass navigation in as callbacks.
   */
  children: ReactNode;
}

export function Sheet({
  isOpen,
  title,
  onClose,
  isTall = false,
  children,
}: SheetProps): ReactElement {
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const contextValue = useMemo(() => ({ setHasUnsavedChanges }), []);
  const requestClose = (): void => (hasUnsavedChanges ? setIsConfirming(true) : onClose());

  return (
    <>
      <Overlay isOpen={isOpen} label={title} onRequestClose={requestClose}>
        <SheetPanel
          isOpen={isOpen}
          title={title}
          isTall={isTall}
          canSwipeToClose={!hasUnsavedChanges}
          onRequestClose={requestClose}
        >
          <SheetContext value={contextValue}>{children}</SheetContext>
        </SheetPanel>
      </Overlay>
      <DiscardChangesDialog
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={onClose}
      />
    </>
  );
}

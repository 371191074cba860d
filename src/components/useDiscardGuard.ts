import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

interface DiscardGuard {
  /** For `DiscardChangesDialog`. */
  dialogProps: { isOpen: boolean; onClose: () => void; onConfirm: () => void };
  /** Call it after saving and before navigating away. */
  allowLeaving(): void;
}

/** While `hasUnsavedChanges`, holds back Cancel, swipe back and Android back for confirmation. */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => void): DiscardGuard {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  // A ref, because `usePreventRemove` reads the last rendered value and saving leaves at once.
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setHeldAction(data.action);
  });

  return {
    dialogProps: {
      isOpen: heldAction !== null,
      onClose: () => setHeldAction(null),
      onConfirm() {
        onDiscard?.();
        if (heldAction) navigation.dispatch(heldAction);
      },
    },
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}

import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

interface DiscardGuard {
  /** For `DiscardChangesDialog`. */
  dialogProps: { isOpen: boolean; onClose: () => void; onConfirm: () => void };
  /** Call it after saving and before navigating away. */
  allowLeaving(): void;
}

/** While `hasUnsavedChanges`, defers Cancel, swipe back and Android back until confirmed. */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => void): DiscardGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  // A ref, because `usePreventRemove` reads the last rendered value and saving leaves at once.
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    dialogProps: {
      isOpen: pendingAction !== null,
      onClose: () => setPendingAction(null),
      onConfirm() {
        onDiscard?.();
        if (pendingAction) navigation.dispatch(pendingAction);
      },
    },
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}

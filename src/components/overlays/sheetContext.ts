import { createContext, use, useEffect } from 'react';

interface SheetContextValue {
  setHasUnsavedChanges(hasUnsavedChanges: boolean): void;
}

export const SheetContext = createContext<SheetContextValue | null>(null);

/** While `hasUnsavedChanges`, the enclosing sheet asks before the user dismisses it. */
export function useSheetCloseGuard(hasUnsavedChanges: boolean): void {
  const sheet = use(SheetContext);
  useEffect(() => {
    sheet?.setHasUnsavedChanges(hasUnsavedChanges);
    return () => sheet?.setHasUnsavedChanges(false);
  }, [sheet, hasUnsavedChanges]);
}

import { useCallback, useState } from 'react';

import type { ImportEntry } from '../../domain/contactMatching/importEntry';
import { toggleSetItem } from '../../domain/data/toggleSetItem';

export interface EntrySelection {
  selectedIds: ReadonlySet<string>;
  /** Whether the user changed any single entry, which takes effort to repeat. */
  hasToggledEntry: boolean;
  toggleEntry(entryId: string): void;
  /** Selects those of `entries` that satisfy `predicate`, and deselects the rest of `entries`. */
  selectWhere(entries: readonly ImportEntry[], predicate: (entry: ImportEntry) => boolean): void;
}

/** Starts with every entry selected. */
export function useEntrySelection(allEntries: readonly ImportEntry[]): EntrySelection {
  const [selectedIds, setSelectedIds] = useState(() => new Set(allEntries.map(({ id }) => id)));
  const [hasToggledEntry, setHasToggledEntry] = useState(false);

  const toggleEntry = useCallback((entryId: string) => {
    setHasToggledEntry(true);
    setSelectedIds((ids) => toggleSetItem(ids, entryId));
  }, []);

  return {
    selectedIds,
    hasToggledEntry,
    toggleEntry,
    selectWhere(entries, predicate) {
      const ids = new Set(selectedIds);
      for (const entry of entries) {
        if (predicate(entry)) ids.add(entry.id);
        else ids.delete(entry.id);
      }
      setSelectedIds(ids);
    },
  };
}

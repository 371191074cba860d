import { useEffect, useRef } from 'react';

import type { PickedFile } from '../../services/filePicker';
import { deleteUnusedFiles } from '../../store/files/deleteUnusedFiles';
import { useStore } from '../../store/storeContext';

interface PickedFileOwner {
  getFile(): PickedFile | null;
  /** Deletes the previous file. */
  setFile(file: PickedFile | null): void;
}

/** Owns the picker's copy of a file, and deletes it when the component unmounts. */
export function usePickedFile(): PickedFileOwner {
  const store = useStore();
  const fileRef = useRef<PickedFile>(null);

  useEffect(
    () => () => {
      if (fileRef.current) void deleteUnusedFiles(store, [fileRef.current.file]);
    },
    [store],
  );

  return {
    getFile: () => fileRef.current,
    setFile(file) {
      if (fileRef.current) void deleteUnusedFiles(store, [fileRef.current.file]);
      fileRef.current = file;
    },
  };
}

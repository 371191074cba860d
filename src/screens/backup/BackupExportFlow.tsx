// STUB

/** Works outside the navigator. */
export function BackupExportFlow(_props: { onClose: () => void }): null {
  return null;
}

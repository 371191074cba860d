// STUB

/** Mounted by Today. */
export function BackupReminderCard(): null {
  return null;
}

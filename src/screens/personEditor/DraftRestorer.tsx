// STUB

/** Mounted once inside the navigator: reopens Person Editor when a draft survived a restart. */
export function DraftRestorer(): null {
  return null;
}

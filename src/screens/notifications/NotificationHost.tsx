// STUB

/** Mounted once inside the navigator: handles taps and offers notifications in context. */
export function NotificationHost(): null {
  return null;
}

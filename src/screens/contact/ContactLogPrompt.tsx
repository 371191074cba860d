// STUB

/** Mounted once inside the navigator: offers to log a call, message or email on return. */
export function ContactLogPrompt(): null {
  return null;
}

// STUB

/** Rendered outside the navigator when loadStatus is neither loading nor ready. */
export function RecoveryScreen(): null {
  return null;
}

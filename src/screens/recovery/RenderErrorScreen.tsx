// STUB

/** Rendered outside the navigator after a render error. */
export function RenderErrorScreen(_props: { onRetry: () => void }): null {
  return null;
}

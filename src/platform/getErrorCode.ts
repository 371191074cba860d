/** Returns the code, such as `ERR_PICKER_CANCELLED`, that an Expo module sets on its errors. */
export function getErrorCode(error: unknown): string | null {
  return error instanceof Error && 'code' in error ? String(error.code) : null;
}

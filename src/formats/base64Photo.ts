const DATA_URL_PREFIX_PATTERN = /^data:image\/[\w.+-]+;base64,/;
const NON_BASE64_PATTERN = /[^A-Za-z0-9+/]/;
const JPEG_START = '\xff\xd8\xff';
const JPEG_END = '\xff\xd9';

/** Returns `photoData` as padded base64 without line breaks, or `null` if it is not base64. */
export function normalizeBase64(photoData: string): string | null {
  if (isPaddedBase64(photoData)) return photoData;
  const digits = photoData.replace(DATA_URL_PREFIX_PATTERN, '').replace(/\s/g, '');
  const base64 = digits.padEnd(Math.ceil(digits.length / 4) * 4, '=');
  return isPaddedBase64(base64) ? base64 : null;
}

/** Checks the start and end markers only. `base64` must be a result of `normalizeBase64`. */
export function isCompleteJpeg(base64: string): boolean {
  return atob(base64.slice(0, 4)) === JPEG_START && atob(base64.slice(-8)).endsWith(JPEG_END);
}

function isPaddedBase64(text: string): boolean {
  if (text.length === 0 || text.length % 4 !== 0) return false;
  const invalidIndex = text.search(NON_BASE64_PATTERN);
  return invalidIndex === -1 || /^={1,2}$/.test(text.slice(invalidIndex));
}

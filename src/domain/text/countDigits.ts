const NON_DIGIT_PATTERN = /\D/g;

/** Counts ASCII digits only. */
export function countDigits(text: string): number {
  return text.replace(NON_DIGIT_PATTERN, '').length;
}

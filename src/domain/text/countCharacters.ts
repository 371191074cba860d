/** Counts Unicode code points, so that a character outside the Basic Multilingual Plane is one. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

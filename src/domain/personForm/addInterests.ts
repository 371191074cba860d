import { foldText } from '../text/foldText';

/** Appends each comma-separated interest in `text` that `interests` lacks, in any spelling. */
export function addInterests(interests: readonly string[], text: string): string[] {
  const result = [...interests];
  for (const part of text.split(',')) {
    const interest = part.trim();
    const isListed = result.some((listed) => foldText(listed) === foldText(interest));
    if (interest !== '' && !isListed) result.push(interest);
  }
  return result;
}

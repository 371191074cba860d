import { foldText } from '../text/foldText';

interface TextSegment {
  text: string;
  isMatch: boolean;
}

const CHARACTER_WITH_MARKS_PATTERN = /\P{M}\p{M}*|\p{M}+/gu;

/** Splits `text` into alternating runs that do and do not match one of the folded `terms`. */
export function splitByMatches(text: string, terms: readonly string[]): TextSegment[] {
  const characters = text.match(CHARACTER_WITH_MARKS_PATTERN) ?? [];
  // Folding changes lengths (ß becomes ss), so matches are found in folded offsets and mapped back.
  const foldedCharacters = characters.map(foldText);
  const foldedText = foldedCharacters.join('');
  const isOffsetMatched = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    let start = foldedText.indexOf(term);
    while (start !== -1) {
      isOffsetMatched.fill(true, start, start + term.length);
      start = foldedText.indexOf(term, start + term.length);
    }
  }

  const segments: TextSegment[] = [];
  let offset = 0;
  characters.forEach((character, index) => {
    const length = foldedCharacters[index]?.length ?? 0;
    const isMatch = isOffsetMatched.slice(offset, offset + length).includes(true);
    offset += length;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
  });
  return segments;
}

/** Some vCard writers fold a line between the bytes of one character. */
const FOLD_IN_CHARACTER_PATTERN = /([\x80-\xff])\r?\n[ \t](?=[\x80-\xbf])/g;
const NON_ASCII_RUN_PATTERN = /[\x80-\xff]+/g;

interface DecodedText {
  text: string;
  /** At least half of the runs of non-ASCII bytes are valid UTF-8. */
  isMostlyUtf8: boolean;
}

/**
 * Decodes each run of non-ASCII bytes as UTF-8 where it is valid, and otherwise as Windows-1252, so
 * that one invalid byte does not garble the other names in the file.
 */
export function decodeDamagedUtf8(bytes: Uint8Array): DecodedText {
  const utf8Decoder = new TextDecoder();
  const legacyDecoder = new TextDecoder('windows-1252');
  let validRunCount = 0;
  let invalidRunCount = 0;
  const text = Array.from(bytes, (byte) => String.fromCharCode(byte))
    .join('')
    .replace(FOLD_IN_CHARACTER_PATTERN, '$1')
    .replace(NON_ASCII_RUN_PATTERN, (run) => {
      const runBytes = Uint8Array.from(run, (character) => character.charCodeAt(0));
      const utf8Text = utf8Decoder.decode(runBytes);
      if (utf8Text.includes('\ufffd')) {
        invalidRunCount += 1;
        return legacyDecoder.decode(runBytes);
      }
      validRunCount += 1;
      return utf8Text;
    });
  return { text, isMostlyUtf8: validRunCount >= invalidRunCount };
}

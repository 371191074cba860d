const ENCODED_BYTES_PATTERN = /=[\da-f]{2}(?:=[\da-f]{2}|[ -<>-~])*/gi;
const BYTE_PATTERN = /=[\da-f]{2}|./gi;

const decodersByCharset = new Map<string, TextDecoder>();

/** Throws for an unsupported `charset`. Soft line breaks must already be removed. */
export function decodeQuotedPrintable(text: string, charset: string | undefined): string {
  return text.replace(ENCODED_BYTES_PATTERN, (encodedText) => {
    const bytes = Uint8Array.from(encodedText.match(BYTE_PATTERN) ?? [], (token) =>
      token.length === 1 ? token.charCodeAt(0) : parseInt(token.slice(1), 16),
    );
    const decodedText = getDecoder(charset ?? 'utf-8').decode(bytes);
    // Outlook declares no CHARSET and writes the Windows code page.
    const isLegacyText = charset === undefined && decodedText.includes('\ufffd');
    return isLegacyText ? getDecoder('windows-1252').decode(bytes) : decodedText;
  });
}

function getDecoder(charset: string): TextDecoder {
  const decoder = decodersByCharset.get(charset) ?? new TextDecoder(charset);
  decodersByCharset.set(charset, decoder);
  return decoder;
}

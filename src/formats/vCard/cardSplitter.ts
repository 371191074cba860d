import ICAL from 'ical.js';

/** One property, unfolded. `name` is in lower case, without its group, and empty if malformed. */
export interface ContentLine {
  name: string;
  text: string;
}

export interface RawCard {
  lines: ContentLine[];
  /** `false` when the card has no `END:VCARD`. */
  isComplete: boolean;
}

/** The group is lazy, because most properties have none. */
const PROPERTY_NAME_PATTERN = /^(?:[\w-]+\.)??([\w-]+)(?:[;:]|\(CHARSET=)/;
const QUOTED_PRINTABLE_HEADER_PATTERN = /^[^:]*[;=]QUOTED-PRINTABLE/i;
const BEGIN_PATTERN = /BEGIN:\s*VCARD\s*$/i;
const END_PATTERN = /^END:\s*VCARD/i;
/** Starts a card whose BEGIN is missing. */
const FIRST_PROPERTY_PATTERN = /^(?:VERSION:[234]\.\d|F?N[;:])/;
const COMMON_PROPERTY_PATTERN = /^(?:FN|TEL|EMAIL|ADR|BDAY|ORG|NOTE|PHOTO)[;:]/;
/** A line of a note such as "Email: only at work". */
const CAPTION_PATTERN = /^[A-Z]?[a-z]+: /;
/** Properties whose values have no line breaks, so that a malformed line is no part of them. */
const SINGLE_LINE_NAMES = new Set(['', 'version', 'prodid', 'uid', 'rev', 'tel', 'email', 'bday']);

function isPropertyName(name: string): boolean {
  const { vcard, vcard3 } = ICAL.design;
  return (
    name.startsWith('x-') ||
    name in vcard.property ||
    name in vcard3.property ||
    name === 'deathdate'
  );
}

/** Some writers leave a soft line break at the end of a value, directly before the next property. */
function endsEncodedValue(text: string, lastLine: ContentLine): boolean {
  return END_PATTERN.test(text) || (lastLine.name !== 'note' && COMMON_PROPERTY_PATTERN.test(text));
}

/** Whether `text` follows a line break that the writer failed to escape in `lastLine`. */
function isContinuation(text: string, name: string, lastLine: ContentLine): boolean {
  if (lastLine.name === 'note') return !isPropertyName(name) || CAPTION_PATTERN.test(text);
  return name === '' && text !== '' && !SINGLE_LINE_NAMES.has(lastLine.name);
}

/**
 * Cuts text into cards of unfolded lines. It also joins what ical.js rejects: the soft line breaks
 * of quoted-printable values, and line breaks that the writer failed to escape.
 */
export class CardSplitter {
  private cards: RawCard[] = [];
  /** `null` between cards. */
  private lines: ContentLine[] | null = null;
  private lastLine: ContentLine | null = null;
  private partialLine = '';
  private hasSoftLineBreak = false;
  private isInAgentCard = false;
  /** The whitespace before every line of an indented card. */
  private indentation = '';

  /** Returns the cards that `text` completes. */
  write(text: string): RawCard[] {
    const lines = text.split('\n');
    lines[0] = this.partialLine + lines[0];
    this.partialLine = lines.pop() ?? '';
    for (const line of lines) this.addLine(line);
    return this.cards.splice(0);
  }

  /** Returns the remaining cards. */
  end(): RawCard[] {
    this.addLine(this.partialLine);
    this.closeCard(false);
    return this.cards.splice(0);
  }

  private addLine(rawText: string): void {
    const { lines, lastLine } = this;
    // The first property of a card cannot be a continuation, so its whitespace is indentation.
    if (!lastLine) this.indentation = rawText.slice(0, rawText.length - rawText.trimStart().length);
    const isIndented = this.indentation !== '' && rawText.startsWith(this.indentation);
    const text = isIndented ? rawText.slice(this.indentation.length) : rawText;
    if (!lines) {
      if (BEGIN_PATTERN.test(text)) {
        this.lines = [];
      } else if (FIRST_PROPERTY_PATTERN.test(text)) {
        this.lines = [];
        this.addUnfoldedLine(text, this.lines);
      }
    } else if (this.isInAgentCard) {
      this.isInAgentCard = !END_PATTERN.test(text);
    } else if (lastLine && this.hasSoftLineBreak && !endsEncodedValue(text, lastLine)) {
      lastLine.text += this.consumeSoftLineBreak(text);
    } else if (lastLine && (text[0] === ' ' || text[0] === '\t')) {
      lastLine.text += text.slice(1);
    } else {
      this.addUnfoldedLine(text, lines);
    }
  }

  private addUnfoldedLine(text: string, lines: ContentLine[]): void {
    const { lastLine } = this;
    const name = PROPERTY_NAME_PATTERN.exec(text)?.[1]?.toLowerCase() ?? '';
    if (name === 'end' && END_PATTERN.test(text)) {
      this.closeCard(true);
      // Files joined without a line break have END and BEGIN on one line.
      this.addLine(text);
    } else if (name === 'begin' && BEGIN_PATTERN.test(text)) {
      // vCard 2.1 nests the card of a person's assistant after an empty AGENT.
      this.isInAgentCard = lastLine?.name === 'agent' && lastLine.text.endsWith(':');
      if (this.isInAgentCard) return;
      this.closeCard(false);
      this.lines = [];
    } else if (lastLine && isContinuation(text, name, lastLine)) {
      lastLine.text += `\n${text}`;
    } else if (text !== '') {
      this.hasSoftLineBreak = false;
      const isBareName = text[name.length] === ':';
      const isQuotedPrintable = !isBareName && QUOTED_PRINTABLE_HEADER_PATTERN.test(text);
      this.lastLine = { name, text: isQuotedPrintable ? this.consumeSoftLineBreak(text) : text };
      lines.push(this.lastLine);
      this.isInAgentCard = name === 'agent' && BEGIN_PATTERN.test(text);
    }
  }

  /** Removes a final `=`, and records whether the next line continues this one. */
  private consumeSoftLineBreak(text: string): string {
    const trimmedText = text.trimEnd();
    this.hasSoftLineBreak = trimmedText.endsWith('=');
    return this.hasSoftLineBreak ? trimmedText.slice(0, -1) : text;
  }

  private closeCard(isComplete: boolean): void {
    if (this.lines) this.cards.push({ lines: this.lines, isComplete });
    this.lines = null;
    this.lastLine = null;
    this.hasSoftLineBreak = false;
  }
}

/** Hebrew, Arabic and the scripts between them in Unicode. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF]/;
const LEFT_TO_RIGHT_MARK = '\u200E';

type OptionalText = string | null | false | undefined;

/** Joins the parts that are present with a middle dot. */
export function joinLabels(...parts: OptionalText[]): string {
  return parts.flatMap((part) => (part ? isolateDirection(part) : [])).join(' · ');
}

/** Joins the parts that are present with a comma, at which a screen reader pauses. */
export function joinWithCommas(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Stops right-to-left `text` from reordering the words and numbers beside it. */
function isolateDirection(text: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(text)
    ? `${LEFT_TO_RIGHT_MARK}${text}${LEFT_TO_RIGHT_MARK}`
    : text;
}

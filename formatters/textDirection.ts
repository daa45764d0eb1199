const LEFT_TO_RIGHT_MARK = '\u200e';
const RIGHT_TO_LEFT_LETTER_PATTERN =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LATIN_LETTER_PATTERN = /[a-z]/i;
/** The start of each line, and the end of each part that " · " separates. */
const PART_BOUNDARY_PATTERN = /^|(?= · )/gm;

/**
 * Keeps the word order of English text that contains an Arabic or Hebrew name.
 * A line takes its direction from its first letter, and a number from the letter before it.
 */
export function markLeftToRight(text: string): string {
  const isMixed =
    RIGHT_TO_LEFT_LETTER_PATTERN.test(text) && LATIN_LETTER_PATTERN.test(text);
  return isMixed
    ? text.replace(PART_BOUNDARY_PATTERN, LEFT_TO_RIGHT_MARK)
    : text;
}

export const CODE_DIGIT_COUNT = 6;

/** Returns the code after the input that held `code` has changed to `text`. */
export function parseCodeInput(text: string, code: string): string {
  const digits = text.replace(/\D/g, '');
  // Added digits that do not fit start a new code.
  const startIndex = digits.length > CODE_DIGIT_COUNT ? code.length : 0;
  return digits.slice(startIndex, startIndex + CODE_DIGIT_COUNT);
}

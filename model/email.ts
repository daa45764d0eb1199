const MAX_EMAIL_LENGTH = 254;

/** RFC 5322's dot-atom form, with a dot in the domain as the server requires. */
const ATOM = '[^\\s@.,;:<>()[\\]\\\\"]+';
const EMAIL_PATTERN = new RegExp(`^${ATOM}(\\.${ATOM})*@${ATOM}(\\.${ATOM})+$`);

export function isEmailAddress(text: string): boolean {
  return text.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(text);
}

/** Soft hyphens, zero-width spaces and direction marks. Joiners stay, because some scripts need them. */
const INVISIBLE_CHARACTER_PATTERN =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Text copied from a contact or a web page can hold characters that the user cannot see to delete. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '');
}

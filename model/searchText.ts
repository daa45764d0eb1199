import { removeInvisibleCharacters } from './pastedText';

const DIACRITIC_PATTERN = /[\u0300-\u036f]/g;
// The iOS keyboard types curly quotes, and catalogs have either form.
const QUOTE_PATTERN = /['"‘’“”]/g;

/** Removes case, diacritics and quotes, which users do not type consistently. */
export function normalizeSearchText(text: string): string {
  return removeInvisibleCharacters(text)
    .normalize('NFKD')
    .replace(DIACRITIC_PATTERN, '')
    .replace(QUOTE_PATTERN, '')
    .toLowerCase()
    .trim();
}

/** Returns a predicate for normalized text that contains every word of `searchText`, in any order. */
export function createWordMatcher(
  searchText: string,
): (normalizedText: string) => boolean {
  const words = normalizeSearchText(searchText).split(/\s+/);
  return normalizedText => words.every(word => normalizedText.includes(word));
}

import countryNames from 'countries-list/minimal/countries.en.min.json';

export const COUNTRY_NAMES: Record<string, string> = countryNames;
const NAME_WITH_ARTICLE_PATTERN =
  /^(United |Netherlands|Philippines|Bahamas|Gambia|Maldives)|( Islands| Republic)$/;

/** The market's country as it follows "in": "Germany", "the United States". */
export function formatCountry(market: string): string {
  const name = COUNTRY_NAMES[market] ?? 'your country';
  return NAME_WITH_ARTICLE_PATTERN.test(name) ? `the ${name}` : name;
}

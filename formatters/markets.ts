import countryNames from 'countries-list/minimal/countries.en.min.json';

const NAMES_BY_MARKET: Record<string, string> = countryNames;
const NAME_WITH_ARTICLE_PATTERN =
  /^(United |Netherlands|Philippines|Bahamas|Gambia|Maldives)|( Islands| Republic)$/;

/** The market's country as it follows "in": "Germany", "the United States". */
export function formatCountry(market: string): string {
  const name = NAMES_BY_MARKET[market] ?? 'your country';
  return NAME_WITH_ARTICLE_PATTERN.test(name) ? `the ${name}` : name;
}

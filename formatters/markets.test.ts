import { formatCountry } from './markets';

it.each([
  ['DE', 'Germany'],
  ['US', 'the United States'],
  ['ZZ', 'your country'],
])('formats the market %s as "%s"', (market, expected) => {
  expect(formatCountry(market)).toBe(expected);
});

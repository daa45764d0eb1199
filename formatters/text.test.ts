import { markLeftToRight } from './text';

describe('markLeftToRight', () => {
  it.each([
    ['אורות is gone from Deezer', '\u200eאורות is gone from Deezer'],
    ['ليالي is gone from Deezer', '\u200eليالي is gone from Deezer'],
    ['Undertow is gone from Deezer', 'Undertow is gone from Deezer'],
  ])('marks %s only if it has right-to-left text', (sentence, expected) => {
    expect(markLeftToRight(sentence)).toBe(expected);
  });
});

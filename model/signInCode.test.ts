import { parseCodeInput } from './signInCode';

describe('parseCodeInput', () => {
  it.each([
    ['adds a typed digit', '48', '482', '482'],
    ['removes a deleted digit', '482913', '48291', '48291'],
    ['drops the space of a pasted code', '', '482 913', '482913'],
    ['replaces a partial code with a pasted one', '48', '48482913', '482913'],
    ['starts a new code after a complete one', '482913', '4829137', '7'],
  ])('%s', (_name, code, text, expected) => {
    expect(parseCodeInput(text, code)).toBe(expected);
  });
});

import { createMailtoUrl, isTooLongForMailto } from './mailto';

const mail = { recipient: 'a@example.test', subject: 'S', body: 'B' };

it.each([
  [
    { subject: 'R&B? 100% #1' },
    'mailto:a@example.test?subject=R%26B%3F%20100%25%20%231&body=B',
  ],
  [
    { subject: 'S\nBcc: x' },
    'mailto:a@example.test?subject=S%20Bcc%3A%20x&body=B',
  ],
  [
    { body: 'é\n🎵' },
    'mailto:a@example.test?subject=S&body=%C3%A9%0D%0A%F0%9F%8E%B5',
  ],
  [{ body: '\uD83C' }, 'mailto:a@example.test?subject=S&body=%EF%BF%BD'],
  [
    { recipient: ' a+b?@example.test ' },
    'mailto:a%2Bb%3F@example.test?subject=S&body=B',
  ],
])('encodes %j', (overrides, expectedUrl) => {
  expect(createMailtoUrl({ ...mail, ...overrides })).toBe(expectedUrl);
});

it.each([
  ['a', false],
  ['音', true],
])('measures a body of 1,000 × %s after encoding', (character, expected) => {
  expect(isTooLongForMailto({ ...mail, body: character.repeat(1_000) })).toBe(
    expected,
  );
});

import { markLeftToRight } from './textDirection';

const ARABIC_TITLE = 'ليالي الميناء';
const HEBREW_NAME = 'אורות הנמל';

describe('markLeftToRight', () => {
  it.each([
    {
      name: 'marks a sentence that starts with a right-to-left title',
      text: `${ARABIC_TITLE} is gone`,
      expected: `\u200e${ARABIC_TITLE} is gone`,
    },
    {
      name: 'keeps a count apart from the right-to-left name before it',
      text: `${HEBREW_NAME} · 2 tracks`,
      expected: `\u200e${HEBREW_NAME}\u200e · 2 tracks`,
    },
    {
      name: 'marks every line',
      text: `Missing\n${ARABIC_TITLE} is gone`,
      expected: `\u200eMissing\n\u200e${ARABIC_TITLE} is gone`,
    },
    {
      name: 'leaves a right-to-left title its own direction',
      text: `${ARABIC_TITLE}!`,
      expected: `${ARABIC_TITLE}!`,
    },
    {
      name: 'leaves English text unchanged',
      text: 'Album · 2 tracks',
      expected: 'Album · 2 tracks',
    },
  ])('$name', ({ text, expected }) => {
    expect(markLeftToRight(text)).toBe(expected);
  });
});

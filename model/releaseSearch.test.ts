import { buildRelease } from '../test/fixtures/releases';
import { createReleaseSearch } from './releaseSearch';

const searchReleases = createReleaseSearch([
  buildRelease(),
  buildRelease({
    title: "Don't Wait, Zoë",
    upc: '0602577000017',
    recordings: [{ title: 'Paper Boats', isrc: 'ZZTST2500009' }],
  }),
  buildRelease({ title: '夜の海', upc: '197368550217', recordings: [] }),
]);

describe('createReleaseSearch', () => {
  it.each([
    ['nothing', '  ', ['Low Tide Radio', "Don't Wait, Zoë", '夜の海']],
    ['part of a title', 'TIDE', ['Low Tide Radio']],
    ['words in another order', 'radio low', ['Low Tide Radio']],
    ['a misspelled title', 'low tdie radio', ['Low Tide Radio']],
    ['a typo in every word', 'lew tode rodia', ['Low Tide Radio']],
    ['a curly apostrophe', 'don’t', ["Don't Wait, Zoë"]],
    ['a title without its diacritic', 'zoe', ["Don't Wait, Zoë"]],
    ['a non-Latin title', '海', ['夜の海']],
    ['a track', 'night ferry', ['Low Tide Radio']],
    ['a UPC', '198704112335', ['Low Tide Radio']],
    ['a zero-padded UPC', '00198704112335', ['Low Tide Radio']],
    ['a UPC without its leading zero', '602577000017', ["Don't Wait, Zoë"]],
    ['a UPC as printed', 'UPC: 1 98704 11233 5', ['Low Tide Radio']],
    ['an ISRC with hyphens', 'ISRC ZZ-TST-25-00009', ["Don't Wait, Zoë"]],
    ['an ISRC with a line break', 'zztst2600002\n', ['Low Tide Radio']],
    [
      'an ISRC in direction marks',
      '\u202aZZTST2600002\u202c',
      ['Low Tide Radio'],
    ],
    ['an ISRC that differs by one digit', 'ZZTST2600003', []],
    ['an unrelated word', 'xylophone', []],
    ['regular expression syntax', '.*(', []],
  ])('searches for %s', (_name, searchText, expectedTitles) => {
    expect(searchReleases(searchText).map(({ title }) => title)).toEqual(
      expectedTitles,
    );
  });
});

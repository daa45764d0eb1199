import { buildRelease } from '../test/fixtures/releases';
import { sortReleases, type ReleaseOrder } from './release';

describe('sortReleases', () => {
  const releases = [
    buildRelease({ title: 'Vol. 10' }),
    buildRelease({
      title: 'écho',
      listingOverrides: { tidal: { state: 'changed' } },
    }),
    buildRelease({
      title: 'Vol. 2',
      listingOverrides: { deezer: { state: 'missing' } },
    }),
  ];

  it.each<[ReleaseOrder, string[]]>([
    ['date', ['Vol. 10', 'écho', 'Vol. 2']],
    ['title', ['écho', 'Vol. 2', 'Vol. 10']],
    ['status', ['Vol. 2', 'écho', 'Vol. 10']],
  ])('sorts by %s', (order, expectedTitles) => {
    expect(sortReleases(releases, order).map(({ title }) => title)).toEqual(
      expectedTitles,
    );
  });
});

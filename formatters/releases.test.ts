import type { Artist } from '../model/artist';
import { PLATFORM_CODES } from '../model/platform';
import type { Listing } from '../model/release';
import { buildRelease, type ReleaseOptions } from '../test/fixtures/releases';
import { buildArtist } from '../test/fixtures/workspace';
import { formatCoverage, formatShortCoverage } from './releases';

const MISSING: Partial<Listing> = { state: 'missing' };
const UNANSWERED: Partial<Listing> = {
  state: 'unknown',
  unknownReason: 'unavailable',
};
const UNCHECKED: Partial<Listing> = {
  state: 'unknown',
  unknownReason: 'not_checked_yet',
};

function overrideEveryListing(listing: Partial<Listing>) {
  return Object.fromEntries(PLATFORM_CODES.map(code => [code, listing]));
}

describe('formatCoverage', () => {
  it.each<[string, ReleaseOptions['listingOverrides']]>([
    ['Live on 8 of 8', {}],
    ['Live on 7 of 8 · missing on Deezer', { deezer: MISSING }],
    ['Live on 0 of 8 · missing on 8 platforms', overrideEveryListing(MISSING)],
    ['Live on 8 of 8 · changed on TIDAL', { tidal: { state: 'changed' } }],
    ['Live on 7 of 7', { pandora: { state: 'not_delivered' } }],
    [
      'Live on 8 of 8 · not every track plays on Spotify',
      { spotify: { unplayableTrackCount: 1 } },
    ],
    [
      'Live on 7 of 8 · checking Deezer again',
      { deezer: { state: 'unknown', unknownReason: 'confirming' } },
    ],
    [
      "Live on 8 of 8 · couldn't check TIDAL",
      { tidal: { unknownReason: 'timeout' } },
    ],
    [
      "Live on 5 of 8 · couldn't check Deezer, TIDAL and Pandora",
      { deezer: UNANSWERED, tidal: UNANSWERED, pandora: UNANSWERED },
    ],
    [
      "Live on 6 of 8 · missing on Deezer · couldn't check TIDAL",
      { deezer: MISSING, tidal: UNANSWERED },
    ],
    [
      "Live on 0 of 8 · couldn't check any platform",
      overrideEveryListing(UNANSWERED),
    ],
    ['Live on 7 of 8 · not checked yet on Pandora', { pandora: UNCHECKED }],
    ['Not checked yet', overrideEveryListing(UNCHECKED)],
  ])('returns "%s"', (expected, listingOverrides) => {
    expect(formatCoverage(buildRelease({ listingOverrides }))).toBe(expected);
  });

  it('does not count the platforms of an upcoming release', () => {
    const release = buildRelease({
      isUpcoming: true,
      listingOverrides: overrideEveryListing({ state: 'upcoming' }),
    });

    expect(formatCoverage(release)).toBe('Upcoming');
  });
});

describe('formatShortCoverage', () => {
  it.each<[string, ReleaseOptions['listingOverrides']]>([
    ['Live on 7 of 8', { deezer: MISSING }],
    ['Last known: 8 of 8', { tidal: { unknownReason: 'timeout' } }],
    ['Not checked yet', overrideEveryListing(UNCHECKED)],
  ])('returns "%s"', (expected, listingOverrides) => {
    const release = buildRelease({ listingOverrides });

    expect(formatShortCoverage(release, buildArtist())).toBe(expected);
  });

  it.each<[string, Partial<Artist>]>([
    ['paused', { status: 'grey' }],
    ['overdue', { isCheckOverdue: true }],
  ])('gives the last known count while checks are %s', (_name, overrides) => {
    expect(formatShortCoverage(buildRelease(), buildArtist(overrides))).toBe(
      'Last known: 8 of 8',
    );
  });
});

import type { AlertKind } from '../model/alert';
import type { Listing } from '../model/release';
import { buildAlert, buildAlertGroup } from '../test/fixtures/alerts';
import { buildRelease } from '../test/fixtures/releases';
import { formatRemainingCoverage } from './alerts';

it.each<[AlertKind, Partial<Listing>, string]>([
  [
    'release_removed',
    { state: 'missing' },
    'Still live on the other 7 platforms',
  ],
  [
    'track_unplayable',
    { unplayableTrackCount: 1 },
    'Live on 8 of 8 · not every track plays on Deezer',
  ],
])(
  'a %s alert with the listing %j gives "%s"',
  (kind, listing, expectedText) => {
    const group = buildAlertGroup({ firstAlert: buildAlert({ kind }) });
    const release = buildRelease({ listingOverrides: { deezer: listing } });

    expect(formatRemainingCoverage(group, release)).toBe(expectedText);
  },
);

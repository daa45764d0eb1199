import { buildCheck } from '../test/fixtures/checks';
import { buildRelease } from '../test/fixtures/releases';
import { describeCheckResult, formatCheckCooldown } from './checks';

const ABSENT = { foundCount: 0, absentCount: 1 };

describe('describeCheckResult', () => {
  it.each([
    {
      name: 'found everywhere',
      check: buildCheck(),
      release: buildRelease(),
      expected: { tone: 'success', detail: 'Found on 8 of 8.' },
    },
    {
      name: 'absent from a platform',
      check: buildCheck({ platformOverrides: { deezer: ABSENT } }),
      release: buildRelease(),
      expected: {
        tone: 'warning',
        detail: 'Found on 7 of 8. Not found on Deezer.',
      },
    },
    {
      name: 'whose lookup failed on a platform',
      check: buildCheck({
        platformOverrides: { tidal: { state: 'failed', foundCount: 0 } },
      }),
      release: buildRelease(),
      expected: {
        tone: 'warning',
        detail: "Found on 7 of 8. Couldn't check TIDAL.",
      },
    },
    {
      name: 'found everywhere with changed details',
      check: buildCheck(),
      release: buildRelease({
        listingOverrides: { tidal: { state: 'changed' } },
      }),
      expected: {
        tone: 'warning',
        detail: 'Found on 8 of 8. Details changed on TIDAL.',
      },
    },
    {
      name: 'found everywhere with an unplayable track',
      check: buildCheck(),
      release: buildRelease({
        listingOverrides: { tidal: { unplayableTrackCount: 1 } },
      }),
      expected: {
        tone: 'warning',
        detail: 'Found on 8 of 8. Not every track plays on TIDAL.',
      },
    },
    {
      name: 'absent where it is not delivered',
      check: buildCheck({ platformOverrides: { pandora: ABSENT } }),
      release: buildRelease({
        listingOverrides: { pandora: { state: 'not_delivered' } },
      }),
      expected: { tone: 'success', detail: 'Found on 7 of 7.' },
    },
    {
      name: 'absent before its date',
      check: buildCheck({ platformOverrides: { deezer: ABSENT } }),
      release: buildRelease({ isUpcoming: true }),
      expected: {
        tone: 'neutral',
        detail: "Found on 7 of 8. It isn't out yet.",
      },
    },
  ])('describes a release $name', ({ check, release, expected }) => {
    expect(describeCheckResult(check, release)).toMatchObject(expected);
  });
});

describe('formatCheckCooldown', () => {
  it.each([
    ['2027-01-08T14:22:00Z', '14:22'],
    ['2027-01-08T14:22:01Z', '14:23'],
  ])('shows %s as %s', (nextAllowedAt, expectedTime) => {
    expect(formatCheckCooldown(nextAllowedAt)).toBe(
      `Checked recently — next allowed at ${expectedTime}`,
    );
  });
});

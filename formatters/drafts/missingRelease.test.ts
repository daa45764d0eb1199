import type { Alert } from '../../model/alert';
import type { Listing } from '../../model/release';
import { buildAlert } from '../../test/fixtures/alerts';
import { buildRelease } from '../../test/fixtures/releases';
import { buildReport, buildReportSources } from '../../test/fixtures/reports';
import { draftReport } from './report';

function draftFromAlert(overrides: Partial<Alert>) {
  return draftReport(
    buildReport(),
    buildReportSources({ alerts: [buildAlert(overrides)] }),
  );
}

it('states the problem, the request and then the identifiers', () => {
  expect(draftFromAlert({}).body).toBe(`Hello,

My release “Low Tide Radio” is no longer on Deezer.

Please tell me the reason for the removal and deliver it again with the same UPC and ISRCs.

Artist: Harbor Lanterns
Account: owner@example.test
Availability was checked in the United States.

Release: Low Tide Radio
UPC: 198704112335
Original release date: 18 Sep 2026

Deezer: No longer available
Last seen playable: 8 Jan 2027, 12:05 UTC
First found unavailable: 8 Jan 2027, 13:05 UTC
Link: https://music.example.test/deezer/release-1

Tracks on the release:
Slack Water (ISRC ZZTST2600001)
Night Ferry (ISRC ZZTST2600002)

Thank you,
Harbor Lanterns`);
});

it('says that no takedown was requested once the user has confirmed it', () => {
  const report = buildReport({ facts: { hasNotRequestedTakedown: true } });

  expect(draftReport(report, buildReportSources()).body).toContain(
    'I did not request a takedown.',
  );
});

it.each([
  ['release_removed', 'is no longer on Deezer'],
  ['market_blocked', 'is blocked in my country on Deezer'],
  ['track_unplayable', "can't be played in full on Deezer"],
  ['release_no_show', 'is past its release date but not live on Deezer'],
] as const)('a %s alert gives the subject "%s"', (kind, expectedProblem) => {
  expect(draftFromAlert({ kind }).subject).toBe(
    `Low Tide Radio ${expectedProblem} (UPC 198704112335)`,
  );
});

it('names an unplayable track', () => {
  const evidence = {
    recordings: [{ title: 'Night Ferry', isrc: 'ZZTST2600002' }],
  };

  expect(draftFromAlert({ kind: 'track_unplayable', evidence }).body).toContain(
    "Doesn't play: Night Ferry (ISRC ZZTST2600002)",
  );
});

it.each<[Partial<Listing>, string]>([
  [{ state: 'missing' }, 'is no longer on Deezer'],
  [{ state: 'missing', hasBeenLive: false }, 'is missing from Deezer'],
  [
    { state: 'missing', isBlockedInMarket: true },
    'is blocked in my country on Deezer',
  ],
  [{ unplayableTrackCount: 1 }, "can't be played in full on Deezer"],
  [{ state: 'live' }, 'is missing from Deezer'],
])(
  'without an alert, the listing %j gives "%s"',
  (listing, expectedProblem) => {
    const releases = [buildRelease({ listingOverrides: { deezer: listing } })];

    const { subject } = draftReport(
      buildReport(),
      buildReportSources({ releases, releaseDetails: releases }),
    );

    expect(subject).toContain(expectedProblem);
  },
);

it('names for each release only the platforms that it is gone from', () => {
  const report = buildReport({
    releaseIds: ['release-1', 'release-2'],
    platforms: ['spotify', 'deezer'],
  });
  const sources = buildReportSources({
    releases: [buildRelease(), buildRelease({ id: 'release-2' })],
    alerts: [
      buildAlert(),
      buildAlert({ releaseId: 'release-2', platform: 'spotify' }),
    ],
  });

  const { body } = draftReport(report, sources);

  expect(body.match(/^.*(Deezer|Spotify).*$/gm)).toEqual([
    'No longer available: Deezer',
    'No longer available: Spotify',
  ]);
});

it('cites no check for an absence that only the user saw', () => {
  const { body } = draftReport(buildReport(), buildReportSources());

  expect(body).not.toContain('Availability was checked');
});

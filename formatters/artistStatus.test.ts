import type { Artist } from '../model/artist';
import { buildArtist } from '../test/fixtures/workspace';
import { formatArtistSummary, formatRosterSummary } from './artistStatus';

describe('formatArtistSummary', () => {
  it.each<[string, Partial<Artist>]>([
    ['No open alerts', {}],
    [
      '1\u00a0takedown',
      { status: 'red', openAlertCount: 1, openTakedownCount: 1 },
    ],
    [
      '1\u00a0takedown · 2\u00a0other alerts',
      { status: 'red', openAlertCount: 3, openTakedownCount: 1 },
    ],
    ['2\u00a0open alerts', { status: 'amber', openAlertCount: 2 }],
    ['No open alerts · 1\u00a0move', { activeMoveCount: 1 }],
    ['Checks are failing · no open alerts', { hasCheckFailed: true }],
    ['Checks are overdue · no open alerts', { isCheckOverdue: true }],
    ['Monitoring is off', { status: 'grey', hasCheckFailed: true }],
    ['Not checked yet', { lastCheckAt: undefined }],
    ['No releases yet', { releaseCount: 0 }],
  ])('returns "%s"', (expected, overrides) => {
    expect(formatArtistSummary(buildArtist(overrides))).toBe(expected);
  });
});

describe('formatRosterSummary', () => {
  it.each([
    ['No open alerts', [0, 0]],
    ['3 open for 1 artist', [3, 0]],
    ['4 open across 2 artists', [3, 0, 1]],
  ])('returns "%s"', (expected, alertCounts) => {
    const artists = alertCounts.map(openAlertCount =>
      buildArtist({ openAlertCount }),
    );

    expect(formatRosterSummary(artists)).toBe(expected);
  });
});

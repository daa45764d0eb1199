import { buildMove, type MoveOptions } from '../test/fixtures/moves';
import { formatMoveVerdict } from './moveVerdict';

it.each<[MoveOptions, string, string]>([
  [
    {},
    'Keep the old version up for now.',
    '8 platforms are waiting for the new version.',
  ],
  [
    { platformOverrides: { pandora: { state: 'found' } } },
    'Keep the old version up for now.',
    'Pandora needs your confirmation; 7 more are waiting.',
  ],
  [
    {
      state: 'matched',
      verdict: 'isrc_warning',
      platformOverrides: { tidal: { hasIsrcWarning: true } },
    },
    'Keep the old version up for now.',
    'The ISRCs differ on TIDAL.',
  ],
  [
    {
      state: 'matched',
      verdict: 'overlapping',
      readyAt: '2027-01-13T10:00:00Z',
    },
    'Keep the old version up for now.',
    'The new version matches everywhere. Leave both versions up until 13\u00a0Jan, so that play counts have five days to link.',
  ],
  [
    { state: 'matched', verdict: 'ready' },
    'Ready to take the old version down.',
    'First compare the play counts of both versions on Spotify. Equal counts show that they are linked.',
  ],
  [
    { state: 'matched', verdict: 'old_version_removed' },
    'The old version is already gone.',
    'The new version matches everywhere. Check your play counts, then finish the move.',
  ],
  [
    { reason: 'reupload' },
    'Waiting for the re-upload.',
    '8 platforms are waiting for the new version.',
  ],
  [
    { reason: 'reupload', state: 'matched', verdict: 'ready' },
    'The re-upload is live everywhere.',
    'Check that your play counts came back, then finish the move.',
  ],
  [
    { state: 'canceled', verdict: 'ready', endedAt: '2027-01-06T10:00:00Z' },
    'You canceled this move on 6\u00a0Jan.',
    'The release was left unchanged.',
  ],
  [
    { state: 'done', verdict: 'ready', endedAt: '2027-01-06T10:00:00Z' },
    'You finished this move on 6\u00a0Jan.',
    'Checks now follow the new version.',
  ],
  [
    { state: 'done', verdict: 'mismatch', endedAt: '2027-01-06T10:00:00Z' },
    'You finished this move on 6\u00a0Jan.',
    "It wasn't complete then. Compare both versions on each platform before you take anything down.",
  ],
  [
    { reason: 'reupload', state: 'done', endedAt: '2027-01-06T10:00:00Z' },
    'You finished this move on 6\u00a0Jan.',
    "It wasn't complete then. Check the re-upload yourself on the platforms that didn't fully match.",
  ],
])('formats the verdict of %j', (options, title, detail) => {
  expect(formatMoveVerdict(buildMove(options))).toEqual({ title, detail });
});

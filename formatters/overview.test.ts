import type { Artist } from '../model/artist';
import { buildOverview, type OverviewOptions } from '../test/fixtures/overview';
import { buildRelease, type ReleaseOptions } from '../test/fixtures/releases';
import { buildArtist } from '../test/fixtures/workspace';
import {
  describeOverview,
  formatCheckSchedule,
  formatPlatformNotes,
} from './overview';

interface HeadlineCase {
  name: string;
  artist?: Partial<Artist>;
  overview?: OverviewOptions;
  release?: ReleaseOptions;
  isOutdated?: boolean;
  title: string;
  detail: string;
}

const HEADLINE_CASES: HeadlineCase[] = [
  {
    name: 'every release is live',
    title: 'All releases are live',
    detail: 'Watching 1 release on 8 platforms',
  },
  {
    name: 'a release is taken down',
    artist: { status: 'red', openAlertCount: 1 },
    overview: { releaseCount: 12, liveEverywhereCount: 11, takenDownCount: 1 },
    title: '1 release is down',
    detail: '11 of 12 releases are live everywhere',
  },
  {
    name: 'a release is down and another platform did not answer',
    overview: {
      takenDownCount: 1,
      platformOverrides: {
        deezer: { missingCount: 1 },
        tidal: { unknownReason: 'timeout' },
      },
    },
    title: '1 release is down',
    detail: 'Missing on Deezer\nNo current result from TIDAL',
  },
  {
    name: 'a takedown was dismissed',
    overview: { releaseCount: 2, liveEverywhereCount: 0, takenDownCount: 2 },
    title: '2 releases are down',
    detail: '0 of 2 releases are live everywhere',
  },
  {
    name: 'alerts are open while checks fail',
    artist: { status: 'amber', openAlertCount: 2, hasCheckFailed: true },
    title: '2 alerts need a look',
    detail: 'Checks are failing, so there may be more',
  },
  {
    name: 'the last check failed',
    artist: { hasCheckFailed: true },
    title: 'Checks are failing',
    detail: "We can't confirm your music is live",
  },
  {
    name: 'the next check is overdue',
    artist: { isCheckOverdue: true },
    title: 'Checks are overdue',
    detail: "We can't confirm your music is live",
  },
  {
    name: 'no check has run',
    artist: { lastCheckAt: undefined },
    title: 'Not checked yet',
    detail: 'Results appear here as the platforms answer',
  },
  {
    name: 'a miss is unconfirmed',
    overview: {
      platformOverrides: { deezer: { unknownReason: 'confirming' } },
    },
    title: 'Double-checking',
    detail: "Something wasn't found once on Deezer",
  },
  {
    name: 'a platform did not answer',
    overview: { platformOverrides: { tidal: { unknownReason: 'timeout' } } },
    title: 'Not fully checked',
    detail: 'No current result from TIDAL',
  },
  {
    name: 'a release was never live on a platform',
    overview: {
      releaseCount: 3,
      liveEverywhereCount: 2,
      missingSomewhereCount: 1,
    },
    title: '1 release is missing somewhere',
    detail: '2 of 3 releases are live everywhere',
  },
  {
    name: 'a track is unplayable without an alert',
    release: { listingOverrides: { deezer: { unplayableTrackCount: 1 } } },
    title: 'Not every track plays',
    detail: '1 of 1 release is live everywhere',
  },
  {
    name: 'the only release is upcoming',
    overview: { liveEverywhereCount: 0, upcomingCount: 1 },
    title: 'Ready for release day',
    detail: 'Watching 1 upcoming release',
  },
  {
    name: 'the data is outdated',
    isOutdated: true,
    title: 'Live at the last sync',
    detail: 'This may have changed since',
  },
  {
    name: 'monitoring is off',
    artist: { status: 'grey' },
    title: 'Checks are paused',
    detail: "You won't be told of a takedown",
  },
  {
    name: 'there is no release',
    overview: { releaseCount: 0, liveEverywhereCount: 0 },
    title: 'Nothing to watch yet',
    detail: 'Import releases on the website to start checks',
  },
];

describe('describeOverview', () => {
  it.each(HEADLINE_CASES)(
    'says "$title" when $name',
    ({ artist, overview, release, isOutdated = false, title, detail }) => {
      const actual = describeOverview({
        artist: buildArtist(artist),
        overview: buildOverview(overview),
        releases: [buildRelease(release)],
        isOutdated,
      });

      expect(actual).toEqual({ title, detail });
    },
  );
});

describe('formatCheckSchedule', () => {
  it.each<[string, Partial<Artist>]>([
    ['Last check 14:05 · next\u00a015:05', {}],
    ['Last check 14:05 · checking\u00a0now', { isChecking: true }],
    ['Last check 14:05', { nextCheckAt: undefined }],
    ['Last check failed 14:05 · next\u00a015:05', { hasCheckFailed: true }],
    [
      'Last check 14:05 · next\u00a0overdue',
      { isChecking: true, isCheckOverdue: true },
    ],
    ['No check yet · next\u00a015:05', { lastCheckAt: undefined }],
  ])('returns "%s"', (expected, overrides) => {
    expect(formatCheckSchedule(buildArtist(overrides))).toBe(expected);
  });
});

describe('formatPlatformNotes', () => {
  it('does not call releases live on a platform that did not answer', () => {
    const notes = formatPlatformNotes({
      platform: 'tidal',
      status: 'grey',
      liveCount: 2,
      missingCount: 0,
      unknownCount: 0,
      hasProfile: true,
      unknownReason: 'unavailable',
    });

    expect(notes).toEqual(['2 releases last seen live', "It didn't answer"]);
  });
});

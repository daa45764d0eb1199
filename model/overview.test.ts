import { buildOverview } from '../test/fixtures/overview';
import { buildRelease } from '../test/fixtures/releases';
import { buildArtist } from '../test/fixtures/workspace';
import {
  getOverviewCondition,
  isAllClear,
  type OverviewFacts,
} from './overview';

describe('isAllClear with a green light', () => {
  it.each<[boolean, string, Partial<OverviewFacts>]>([
    [true, 'every release is live', {}],
    [false, 'checks fail', { artist: buildArtist({ hasCheckFailed: true }) }],
    [
      false,
      'checks are overdue',
      { artist: buildArtist({ isCheckOverdue: true }) },
    ],
    [
      false,
      'a takedown was dismissed',
      { overview: buildOverview({ takenDownCount: 1 }) },
    ],
    [false, 'the data is outdated', { isOutdated: true }],
  ])('returns %s when %s', (expected, _name, overrides) => {
    const condition = getOverviewCondition({
      artist: buildArtist(),
      overview: buildOverview(),
      releases: [buildRelease()],
      isOutdated: false,
      ...overrides,
    });

    expect(isAllClear(condition)).toBe(expected);
  });
});

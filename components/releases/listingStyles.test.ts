import type { ListingSummary } from '../../model/release';
import { getListingStyle } from './listingStyles';

describe('getListingStyle', () => {
  it.each<[string, string, Partial<ListingSummary>]>([
    ['Live', 'success', {}],
    ['Live', 'neutral', { unknownReason: 'timeout' }],
    ['Partly live', 'danger', { unplayableTrackCount: 1 }],
    ['Unknown', 'neutral', { state: 'unknown', unplayableTrackCount: 1 }],
  ])('returns "%s" in the %s colour for %j', (label, color, overrides) => {
    const { state } = getListingStyle({
      platform: 'deezer',
      state: 'live',
      ...overrides,
    });

    expect(state).toMatchObject({ label, color });
  });
});

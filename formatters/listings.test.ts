import type { PartialListing } from '../model/release';
import { formatListingNotes } from './listings';

const lastSeenAt = '2027-01-08T12:05:00Z';

describe('formatListingNotes', () => {
  it.each<[string[], Omit<PartialListing, 'platform'>]>([
    [['Seen today\u00a012:05'], { state: 'live', lastSeenAt }],
    [['Last seen today\u00a012:05'], { state: 'missing', lastSeenAt }],
    [['Never seen here'], { state: 'missing', hasBeenLive: false }],
    [[], { state: 'missing' }],
    [['Blocked in Germany'], { state: 'missing', isBlockedInMarket: true }],
    [['Matched by title'], { state: 'live', matchedBy: 'title' }],
    [["2 tracks won't play"], { state: 'live', unplayableTrackCount: 2 }],
    [['Marked by you'], { state: 'not_delivered', hasBeenLive: false }],
    [
      ['Not found once; checking again at 14:20'],
      {
        state: 'unknown',
        unknownReason: 'confirming',
        recheckAt: '2027-01-08T14:20:00Z',
      },
    ],
    [
      ["Stillspin isn't connected to it yet"],
      { state: 'unknown', unknownReason: 'not_configured' },
    ],
    [
      ['Last seen today\u00a012:05', "Couldn't check. It didn't answer"],
      { state: 'live', unknownReason: 'unavailable', lastSeenAt },
    ],
  ])('returns %j', (expected, listing) => {
    expect(
      formatListingNotes({ platform: 'deezer', ...listing }, 'DE'),
    ).toEqual(expected);
  });
});

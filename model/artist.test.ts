import { buildArtist } from '../test/fixtures/workspace';
import {
  isStatusUnconfirmed,
  sortArtistsBySeverity,
  type Artist,
} from './artist';

describe('isStatusUnconfirmed', () => {
  it.each<[boolean, Partial<Artist>]>([
    [false, {}],
    [true, { hasCheckFailed: true }],
    [true, { isCheckOverdue: true }],
    [true, { lastCheckAt: undefined }],
    [true, { releaseCount: 0 }],
    [false, { status: 'red', hasCheckFailed: true }],
  ])('returns %s for %p', (expected, overrides) => {
    expect(isStatusUnconfirmed(buildArtist(overrides))).toBe(expected);
  });
});

describe('sortArtistsBySeverity', () => {
  it('orders by light, then takedowns, then alerts, then check problems', () => {
    const artists = [
      buildArtist({ name: 'grey', status: 'grey' }),
      buildArtist({ name: 'green' }),
      buildArtist({ name: 'failing', hasCheckFailed: true }),
      buildArtist({ name: '1 alert', status: 'amber', openAlertCount: 1 }),
      buildArtist({ name: '2 alerts', status: 'amber', openAlertCount: 2 }),
      buildArtist({ name: 'red', status: 'red', openAlertCount: 2 }),
      buildArtist({ name: 'takedown', status: 'red', openTakedownCount: 1 }),
    ];

    expect(sortArtistsBySeverity(artists).map(({ name }) => name)).toEqual([
      'takedown',
      'red',
      '2 alerts',
      '1 alert',
      'failing',
      'green',
      'grey',
    ]);
  });
});

import type { Schemas } from './schemas';
import { createWordMatcher, normalizeSearchText } from './searchText';

export type Artist = Schemas['Artist'];
export type ArtistStatus = Schemas['ArtistStatus'];
export type ArtistUpdate = Schemas['ArtistUpdate'];

export type CheckProblem = 'check_failed' | 'check_overdue';

const STATUS_RANKS: Record<ArtistStatus, number> = {
  red: 0,
  amber: 1,
  green: 2,
  grey: 3,
};

/** Why the artist's scheduled checks cannot be relied on, if they cannot. */
export function getCheckProblem(artist: Artist): CheckProblem | undefined {
  if (artist.status === 'grey') {
    return undefined;
  }
  if (artist.hasCheckFailed) {
    return 'check_failed';
  }
  return artist.isCheckOverdue ? 'check_overdue' : undefined;
}

/** False before the first check, and while checks are paused, failing or overdue. */
export function hasCurrentCheck(artist: Artist): boolean {
  return (
    artist.status !== 'grey' &&
    artist.releaseCount > 0 &&
    artist.lastCheckAt !== undefined &&
    getCheckProblem(artist) === undefined
  );
}

export function isStatusUnconfirmed(artist: Artist): boolean {
  return artist.status === 'green' && !hasCurrentCheck(artist);
}

/** Artists of equal severity keep their order. */
export function sortArtistsBySeverity(artists: readonly Artist[]): Artist[] {
  return [...artists].sort(
    (a, b) =>
      STATUS_RANKS[a.status] - STATUS_RANKS[b.status] ||
      b.openTakedownCount - a.openTakedownCount ||
      b.openAlertCount - a.openAlertCount ||
      Number(!getCheckProblem(a)) - Number(!getCheckProblem(b)),
  );
}

export function searchArtists(
  artists: readonly Artist[],
  searchText: string,
): Artist[] {
  const isMatch = createWordMatcher(searchText);
  return artists.filter(({ name }) => isMatch(normalizeSearchText(name)));
}

export function countOpenAlerts(artists: readonly Artist[]): number {
  return artists.reduce((sum, artist) => sum + artist.openAlertCount, 0);
}

import type { Artist } from './artist';
import type { Schemas } from './schemas';

export type Workspace = Schemas['Workspace'];
export type PrefsUpdate = Schemas['PrefsUpdate'];
export type ThemePreference = Schemas['ThemePreference'];
export type WebPage = Schemas['WebPage'];

export function countReleases({ artists }: Workspace): number {
  return artists.reduce((sum, artist) => sum + artist.releaseCount, 0);
}

export function hasReleases(workspace: Workspace): boolean {
  return countReleases(workspace) > 0;
}

/** Prefers the artist selected on this phone, then the account's pref, then the first artist. */
export function findCurrentArtist(
  { artists, prefs }: Workspace,
  selectedArtistId: string | null,
): Artist | undefined {
  return (
    artists.find(({ id }) => id === selectedArtistId) ??
    artists.find(({ id }) => id === prefs.currentArtistId) ??
    artists[0]
  );
}

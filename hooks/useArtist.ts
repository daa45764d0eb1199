import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useSession } from '../contexts/SessionContext';
import type { Artist, ArtistUpdate } from '../model/artist';
import type { Workspace } from '../model/workspace';
import { queryKeys } from '../services/cache/queryKeys';
import { useWrite, type Write } from './useWrite';

/** Returns a function that makes an artist current on this phone and in the account's prefs. */
export function useSelectArtist(): (artistId: string) => void {
  const { uiStore, writeQueue } = useSession();
  return useCallback(
    currentArtistId => {
      if (uiStore.getState().currentArtistId !== currentArtistId) {
        uiStore.setState({ currentArtistId });
        writeQueue.enqueue({
          type: 'updatePrefs',
          changes: { currentArtistId },
        });
      }
    },
    [uiStore, writeQueue],
  );
}

/** Makes the artist of a screen's data current. A link or a notification can lead to any artist. */
export function useOwningArtist(artistId: string | undefined): void {
  const selectArtist = useSelectArtist();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (artistId && isFocused) {
      selectArtist(artistId);
    }
  }, [artistId, isFocused, selectArtist]);
}

export function useUpdateArtist(artistId: string): Write<Artist, ArtistUpdate> {
  const { api, queryClient } = useSession();
  return useWrite({
    topic: 'workspace',
    send: (changes: ArtistUpdate) =>
      api.patch('/artists/{id}', { path: { id: artistId }, body: changes }),
    findResult: async changes => {
      const { artists } = await api.get('/workspace');
      return artists.find(
        artist => artist.id === artistId && hasChanges(artist, changes),
      );
    },
    onSuccess: updatedArtist => {
      queryClient.setQueryData<Workspace>(
        queryKeys.workspace(),
        workspace =>
          workspace && {
            ...workspace,
            artists: workspace.artists.map(artist =>
              artist.id === updatedArtist.id ? updatedArtist : artist,
            ),
          },
      );
    },
  });
}

function hasChanges(artist: Artist, changes: ArtistUpdate): boolean {
  return JSON.stringify({ ...artist, ...changes }) === JSON.stringify(artist);
}

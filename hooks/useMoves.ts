import {
  useQuery,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSession } from '../contexts/SessionContext';
import { findActiveMove, type Move, type MoveCreation } from '../model/move';
import type { PlatformCode } from '../model/platform';
import type { ApiClient } from '../services/api/client';
import { fetchAllPages } from '../services/api/fetchAllPages';
import { queryKeys } from '../services/cache/queryKeys';
import { useWrite, type Write } from './useWrite';

export function useMoves(artistId: string): UseQueryResult<Move[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.moves(artistId),
    queryFn: () => fetchMoves(api, artistId),
  });
}

/** Starts from the move's row in the artist's cached list, so that it opens at once and offline. */
export function useMove(
  artistId: string,
  moveId: string,
): UseQueryResult<Move> {
  const { api, queryClient } = useSession();
  const listState = queryClient.getQueryState<Move[]>(
    queryKeys.moves(artistId),
  );
  return useQuery({
    queryKey: queryKeys.move(moveId),
    queryFn: () => api.get('/moves/{id}', { path: { id: moveId } }),
    initialData: listState?.data?.find(({ id }) => id === moveId),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
    refetchOnMount: 'always',
  });
}

export function useStartMove(artistId: string): Write<Move, MoveCreation> {
  const { api, queryClient } = useSession();
  return useWrite({
    topic: 'moves',
    send: (body: MoveCreation) => api.post('/moves', { body }),
    findResult: async ({ releaseId }) =>
      findActiveMove(await fetchMoves(api, artistId), releaseId),
    onSuccess: move => cacheMove(queryClient, move),
  });
}

export function useConfirmMovePlatform(
  id: string,
  platform: PlatformCode,
): Write<Move> {
  return useMoveUpdate(
    id,
    api =>
      api.post('/moves/{id}/platforms/{platform}/confirmation', {
        path: { id, platform },
      }),
    move => move.perPlatform[platform] === 'matched',
  );
}

export function useCancelMove(id: string): Write<Move> {
  return useMoveUpdate(
    id,
    api => api.post('/moves/{id}/cancel', { path: { id } }),
    move => move.state === 'canceled',
  );
}

export function useFinishMove(id: string): Write<Move> {
  return useMoveUpdate(
    id,
    api => api.post('/moves/{id}/finish', { path: { id } }),
    move => move.state === 'done',
  );
}

function useMoveUpdate(
  id: string,
  sendUpdate: (api: ApiClient) => Promise<Move>,
  isApplied: (move: Move) => boolean,
): Write<Move> {
  const { api, queryClient } = useSession();
  return useWrite<Move>({
    topic: 'moves',
    send: () => sendUpdate(api),
    findResult: async () => {
      const move = await api.get('/moves/{id}', { path: { id } });
      return isApplied(move) ? move : undefined;
    },
    onSuccess: move => cacheMove(queryClient, move),
  });
}

function fetchMoves(api: ApiClient, artistId: string): Promise<Move[]> {
  return fetchAllPages(query =>
    api.get('/artists/{id}/moves', { path: { id: artistId }, query }),
  );
}

function cacheMove(queryClient: QueryClient, move: Move): void {
  queryClient.setQueryData(queryKeys.move(move.id), move);
  queryClient.setQueryData<Move[]>(
    queryKeys.moves(move.artistId),
    moves => moves && [move, ...moves.filter(({ id }) => id !== move.id)],
  );
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '../contexts/SessionContext';
import type { Overview } from '../model/overview';
import { queryKeys } from '../services/cache/queryKeys';

export function useOverview(artistId: string): UseQueryResult<Overview> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.overview(artistId),
    queryFn: () =>
      api.get('/artists/{id}/overview', { path: { id: artistId } }),
  });
}

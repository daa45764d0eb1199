import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '../contexts/SessionContext';
import { applyWriteToReports } from '../model/queuedWrite';
import type { Report } from '../model/report';
import { fetchAllPages } from '../services/api/fetchAllPages';
import { queryKeys } from '../services/cache/queryKeys';

export function useReports(artistId: string): UseQueryResult<Report[]> {
  const { api, writeQueue } = useSession();
  return useQuery({
    queryKey: queryKeys.reports(artistId),
    queryFn: async () => {
      const storedReports = await fetchAllPages(query =>
        api.get('/artists/{id}/reports', { path: { id: artistId }, query }),
      );
      return writeQueue
        .getUnsyncedWrites()
        .reduce(
          (reports, write) => applyWriteToReports(reports, write, artistId),
          storedReports,
        );
    },
  });
}

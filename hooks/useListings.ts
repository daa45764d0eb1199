import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '../contexts/SessionContext';
import type { PlatformCode } from '../model/platform';
import type { ListingEvent, ReleaseDetail } from '../model/release';
import { fetchAllPages } from '../services/api/fetchAllPages';
import { queryKeys } from '../services/cache/queryKeys';
import { useWrite, type Write } from './useWrite';

export function useListingHistory(
  releaseId: string,
  platform: PlatformCode,
): UseQueryResult<ListingEvent[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.listingHistory(releaseId, platform),
    queryFn: () =>
      fetchAllPages(query =>
        api.get('/releases/{id}/listings/{platform}/history', {
          path: { id: releaseId, platform },
          query,
        }),
      ),
  });
}

/** The write's input is true to mark the listing as not delivered, and false to undo that. */
export function useMarkNotDelivered(
  releaseId: string,
  platform: PlatformCode,
): Write<ReleaseDetail, boolean> {
  const { api, queryClient } = useSession();
  return useWrite({
    topic: 'alerts',
    send: (isNotDelivered: boolean) =>
      api.patch('/releases/{id}/listings/{platform}', {
        path: { id: releaseId, platform },
        body: { isNotDelivered },
      }),
    findResult: async isNotDelivered => {
      const release = await api.get('/releases/{id}', {
        path: { id: releaseId },
      });
      const isMarked = release.listings.some(
        listing =>
          listing.platform === platform && listing.state === 'not_delivered',
      );
      return isMarked === isNotDelivered ? release : undefined;
    },
    onSuccess: release => {
      queryClient.setQueryData(queryKeys.release(releaseId), release);
    },
  });
}

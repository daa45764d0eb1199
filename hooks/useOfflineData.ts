import { useAlertGroups } from './useAlerts';
import { useMoves } from './useMoves';
import { useOverview } from './useOverview';
import { useDistributors, usePlatforms } from './useReferenceData';
import { useReleases } from './useReleases';
import { useReports } from './useReports';

/** Keeps an artist's lists in the cache, so that a tab that was never opened also works offline. */
export function useOfflineData(artistId: string): void {
  useOverview(artistId);
  useReleases(artistId);
  useAlertGroups({ artistId, state: 'open' });
  useReports(artistId);
  useMoves(artistId);
  useDistributors();
  usePlatforms();
}

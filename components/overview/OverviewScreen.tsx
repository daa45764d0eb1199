import type { ReactElement } from 'react';
import { useSession } from '../../contexts/SessionContext';
import { useCurrentArtist } from '../../contexts/WorkspaceContext';
import { useIsDataOutdated } from '../../hooks/useIsDataOutdated';
import { useOverview } from '../../hooks/useOverview';
import { useReleases } from '../../hooks/useReleases';
import { useWorkspaceQuery } from '../../hooks/useWorkspaceQuery';
import { QueryStatus } from '../common/QueryFallback';
import { ScrollContent } from '../common/ScrollContent';
import { TabScreen } from '../layout/TabScreen';
import { AttentionList } from './AttentionList';
import { CountTiles } from './CountTiles';
import { LatestReleases } from './LatestReleases';
import { MonitoringToggle } from './MonitoringToggle';
import { PlatformStatusList } from './PlatformStatusList';
import { StatusHelp } from './StatusHelp';
import { StatusSummary, StatusSummarySkeleton } from './StatusSummary';

export function OverviewScreen(): ReactElement {
  const { queryClient } = useSession();
  const artist = useCurrentArtist();
  const overviewQuery = useOverview(artist.id);
  const releasesQuery = useReleases(artist.id);
  const workspaceQuery = useWorkspaceQuery();
  const isOutdated = useIsDataOutdated([
    overviewQuery,
    releasesQuery,
    workspaceQuery,
  ]);
  const releases = releasesQuery.data ?? [];
  const overview = overviewQuery.data;

  return (
    <TabScreen
      query={releasesQuery.isRefetchError ? releasesQuery : overviewQuery}
    >
      <ScrollContent key={artist.id} isRefreshable>
        {/* Only the releases show an unplayable track, so an all-clear needs both. */}
        {overview && releasesQuery.data ? (
          <StatusSummary facts={{ artist, overview, releases, isOutdated }} />
        ) : (
          <QueryStatus
            query={{
              error: overviewQuery.error ?? releasesQuery.error,
              refetch: () => queryClient.invalidateQueries(),
            }}
            subject="this artist's status"
            skeleton={<StatusSummarySkeleton />}
          />
        )}
        <CountTiles artist={artist} />
        <MonitoringToggle artist={artist} />
        <AttentionList artistId={artist.id} releases={releases} />
        <LatestReleases artist={artist} releases={releases} />
        {overview && overview.releaseCount > 0 && (
          <PlatformStatusList
            artistId={artist.id}
            platforms={overview.platforms}
          />
        )}
        <StatusHelp />
      </ScrollContent>
    </TabScreen>
  );
}

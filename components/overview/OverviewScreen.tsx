import type { ReactElement } from 'react';
import { useCurrentArtist } from '../../contexts/WorkspaceContext';
import { useIsOverviewOutdated, useOverview } from '../../hooks/useOverview';
import { useReleases } from '../../hooks/useReleases';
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
  const artist = useCurrentArtist();
  const query = useOverview(artist.id);
  const isOutdated = useIsOverviewOutdated(query);
  const releasesQuery = useReleases(artist.id);
  const releases = releasesQuery.data ?? [];
  const overview = query.data;

  return (
    <TabScreen query={query}>
      <ScrollContent key={artist.id} isRefreshable>
        {/* Only the releases show an unplayable track, so an all-clear needs both. */}
        {overview && releasesQuery.data ? (
          <StatusSummary facts={{ artist, overview, releases, isOutdated }} />
        ) : (
          <QueryStatus
            query={overview ? releasesQuery : query}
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

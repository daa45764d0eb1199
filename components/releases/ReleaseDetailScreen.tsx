import type { ReactElement } from 'react';
import { useOwningArtist } from '../../hooks/useArtist';
import { usePartialRelease } from '../../hooks/useReleases';
import { sortListingsByProblem } from '../../model/release';
import type { AccountScreenProps } from '../../navigation/routes';
import { ListPanel } from '../common/ListPanel';
import { QueryFallback } from '../common/QueryFallback';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { SkeletonBlock, SkeletonRows } from '../common/Skeleton';
import { StackScreen } from '../layout/StackScreen';
import { ListingRow } from './ListingRow';
import { ReleaseActions } from './ReleaseActions';
import { ReleaseFacts } from './ReleaseFacts';
import { ReleaseHeader } from './ReleaseHeader';
import { TrackList } from './TrackList';

const SKELETON = (
  <>
    <SkeletonRows rowCount={1} tileSize={120} />
    <SkeletonBlock $height={64} />
    <SkeletonBlock $height={48} />
    <SkeletonBlock $height={48} />
    <SkeletonRows rowCount={6} tileSize={36} />
  </>
);

export function ReleaseDetailScreen({
  route,
}: AccountScreenProps<'ReleaseDetail'>): ReactElement {
  const query = usePartialRelease(route.params.releaseId);
  const release = query.data;
  useOwningArtist(release?.artistId);

  if (!release) {
    return (
      <StackScreen>
        <QueryFallback
          query={query}
          subject="this release"
          skeleton={SKELETON}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen query={query}>
      <ScrollContent key={release.id} isRefreshable>
        <ReleaseHeader release={release} />
        <ReleaseFacts release={release} />
        <ReleaseActions release={release} />
        <Section title="Platforms">
          <ListPanel>
            {sortListingsByProblem(release.listings).map(listing => (
              <ListingRow
                key={listing.platform}
                releaseId={release.id}
                listing={listing}
              />
            ))}
          </ListPanel>
        </Section>
        <TrackList tracks={release.tracks} />
      </ScrollContent>
    </StackScreen>
  );
}

import type { ReactElement } from 'react';
import { useCurrentArtist } from '../../contexts/WorkspaceContext';
import { formatListingNotes } from '../../formatters/listings';
import { PLATFORM_NAMES } from '../../formatters/platforms';
import { useOwningArtist } from '../../hooks/useArtist';
import { useListingHistory } from '../../hooks/useListings';
import { usePartialRelease } from '../../hooks/useReleases';
import type { AccountScreenProps } from '../../navigation/routes';
import { Fill, Row } from '../../theme/layout';
import { Caption, Title } from '../../theme/typography';
import { CoverArt } from '../common/CoverArt';
import { ListPanel } from '../common/ListPanel';
import { PlatformStatusRow } from '../common/PlatformStatusRow';
import { QueryFallback, QueryStatus } from '../common/QueryFallback';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { SkeletonRows } from '../common/Skeleton';
import { StackScreen } from '../layout/StackScreen';
import { DeliveryControl } from './DeliveryControl';
import { ListingLinkButton } from './ListingLinkButton';
import { getListingStyle } from './listingStyles';
import { ListingTimeline } from './ListingTimeline';

export function ListingHistoryScreen({
  route,
}: AccountScreenProps<'ListingHistory'>): ReactElement {
  const { releaseId, platform } = route.params;
  const { market } = useCurrentArtist();
  const releaseQuery = usePartialRelease(releaseId);
  const historyQuery = useListingHistory(releaseId, platform);
  const release = releaseQuery.data;
  useOwningArtist(release?.artistId);

  if (!release) {
    return (
      <StackScreen title="History">
        <QueryFallback query={releaseQuery} subject="this release" />
      </StackScreen>
    );
  }

  const listing = release.listings.find(other => other.platform === platform);
  return (
    <StackScreen title="History" query={historyQuery}>
      <ScrollContent isRefreshable>
        <Row $gap="md">
          <CoverArt coverUrl={release.coverUrl} size={56} />
          <Fill>
            <Title role="heading">{release.title}</Title>
            <Caption>On {PLATFORM_NAMES[platform]}</Caption>
          </Fill>
        </Row>
        {listing && (
          <ListPanel>
            <PlatformStatusRow
              platform={platform}
              state={getListingStyle(listing).state}
              notes={formatListingNotes(listing, market)}
              trailing={<ListingLinkButton listing={listing} />}
            />
          </ListPanel>
        )}
        <Section title="Timeline">
          {historyQuery.data ? (
            <ListingTimeline events={historyQuery.data} />
          ) : (
            <QueryStatus
              query={historyQuery}
              subject="the timeline"
              skeleton={<SkeletonRows rowCount={3} tileSize={24} />}
            />
          )}
        </Section>
        {listing && <DeliveryControl releaseId={releaseId} listing={listing} />}
      </ScrollContent>
    </StackScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useCurrentArtist } from '../../contexts/WorkspaceContext';
import { formatListingNotes } from '../../formatters/listings';
import { PLATFORM_NAMES } from '../../formatters/platforms';
import { useOpenMusicLink } from '../../hooks/useOpenMusicLink';
import type { PartialListing } from '../../model/release';
import { Fill, Row, WrappingRow } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { Body, Caption } from '../../theme/typography';
import { IconButton } from '../common/IconButton';
import { PlatformTile } from '../common/PlatformMark';
import { StateLabel } from '../common/StateLabel';
import { Touchable } from '../common/Touchable';
import { getListingStyle } from './listingStyles';

interface ListingRowProps {
  releaseId: string;
  listing: PartialListing;
}

/** Opens the listing's history, and ends in its public link. */
export function ListingRow({
  releaseId,
  listing,
}: ListingRowProps): ReactElement {
  const navigation = useNavigation();
  const openMusicLink = useOpenMusicLink();
  const { market } = useCurrentArtist();
  const { platform, url } = listing;
  const label = [
    PLATFORM_NAMES[platform],
    getListingStyle(listing).state.label,
    ...formatListingNotes(listing, market),
  ].join(', ');

  return (
    <Row $gap="md">
      <Fill>
        <Touchable
          aria-label={label}
          accessibilityHint="Opens its history"
          onPress={() =>
            navigation.navigate('ListingHistory', { releaseId, platform })
          }
        >
          <ListingStatus listing={listing} />
        </Touchable>
      </Fill>
      {url ? (
        <IconButton
          icon="open-in-new"
          label={`Open on ${PLATFORM_NAMES[platform]}`}
          color="textSecondary"
          size={20}
          onPress={() => openMusicLink(url)}
        />
      ) : null}
    </Row>
  );
}

export function ListingStatus({
  listing,
}: {
  listing: PartialListing;
}): ReactElement {
  const { market } = useCurrentArtist();
  return (
    <Layout $gap="md">
      <PlatformTile platform={listing.platform} />
      <Fill>
        <TitleRow>
          <Body>{PLATFORM_NAMES[listing.platform]}</Body>
          <StateLabel {...getListingStyle(listing).state} />
        </TitleRow>
        {formatListingNotes(listing, market).map(note => (
          <Caption key={note}>{note}</Caption>
        ))}
      </Fill>
    </Layout>
  );
}

const Layout = styled(Row)`
  padding: ${spacing.sm}px 0;
`;

const TitleRow = styled(WrappingRow)`
  justify-content: space-between;
  column-gap: ${spacing.sm}px;
`;

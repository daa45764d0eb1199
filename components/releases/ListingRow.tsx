import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useCurrentArtist } from '../../contexts/WorkspaceContext';
import { formatListingNotes } from '../../formatters/listings';
import { PLATFORM_NAMES } from '../../formatters/platforms';
import { useOpenMusicLink } from '../../hooks/useOpenMusicLink';
import type { PartialListing } from '../../model/release';
import { Column } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { ListingStatus } from './ListingStatus';
import { getListingStyle } from './listingStyles';

const LINK_INSET = 36;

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
    <Column>
      <Touchable
        aria-label={label}
        accessibilityHint="Opens its history"
        onPress={() =>
          navigation.navigate('ListingHistory', { releaseId, platform })
        }
      >
        <ListingStatus listing={listing} trailingInset={LINK_INSET} />
      </Touchable>
      {url ? (
        <LinkPosition>
          <IconButton
            icon="open-in-new"
            label={`Open on ${PLATFORM_NAMES[platform]}`}
            color="textSecondary"
            size={20}
            onPress={() => openMusicLink(url)}
          />
        </LinkPosition>
      ) : null}
    </Column>
  );
}

// The link lies over the row, because a screen reader cannot reach a nested control.
const LinkPosition = styled.View`
  position: absolute;
  top: ${spacing.xs}px;
  right: -${spacing.md}px;
  padding: 0 ${spacing.md}px;
`;

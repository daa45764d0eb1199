import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useCurrentArtist } from '../../contexts/WorkspaceContext';
import { formatListingNotes } from '../../formatters/listings';
import { PLATFORM_NAMES } from '../../formatters/platforms';
import type { PartialListing } from '../../model/release';
import { Column } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { Icon } from '../common/Icon';
import { PlatformStatusRow } from '../common/PlatformStatusRow';
import { Touchable } from '../common/Touchable';
import { ListingLinkButton } from './ListingLinkButton';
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
  const { market } = useCurrentArtist();
  const { platform, url } = listing;
  const { state } = getListingStyle(listing);
  const notes = formatListingNotes(listing, market);
  const label = [PLATFORM_NAMES[platform], state.label, ...notes].join(', ');

  return (
    <Column>
      <Touchable
        aria-label={label}
        accessibilityHint="Opens its history"
        onPress={() =>
          navigation.navigate('ListingHistory', { releaseId, platform })
        }
      >
        <PlatformStatusRow
          platform={platform}
          state={state}
          notes={notes}
          trailing={
            <LinkSpace>{!url && <Icon name="chevron-right" />}</LinkSpace>
          }
        />
      </Touchable>
      <LinkPosition>
        <ListingLinkButton listing={listing} />
      </LinkPosition>
    </Column>
  );
}

const LinkSpace = styled.View`
  width: ${spacing.xl}px;
`;

// The link lies over the row, because a screen reader cannot reach a nested control.
const LinkPosition = styled.View`
  position: absolute;
  top: ${spacing.xs}px;
  right: -${spacing.md}px;
  padding: 0 ${spacing.md}px;
`;

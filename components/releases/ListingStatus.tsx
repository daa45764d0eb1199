import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useCurrentArtist } from '../../contexts/WorkspaceContext';
import { formatListingNotes } from '../../formatters/listings';
import { PLATFORM_NAMES } from '../../formatters/platforms';
import type { PartialListing } from '../../model/release';
import { Column } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { Caption } from '../../theme/typography';
import { ListRow } from '../common/ListRow';
import { PlatformTile } from '../common/PlatformMark';
import { StateLabel } from '../common/StateLabel';
import { getListingStyle } from './listingStyles';

/** Aligns the notes with the platform's name. */
const NOTE_INDENT = 48;

interface ListingStatusProps {
  listing: PartialListing;
  /** Space kept free after the state. */
  trailingInset?: number;
}

export function ListingStatus({
  listing,
  trailingInset = 0,
}: ListingStatusProps): ReactElement {
  const { market } = useCurrentArtist();
  const [firstNote, ...otherNotes] = formatListingNotes(listing, market);
  return (
    <Column>
      <ListRow
        title={PLATFORM_NAMES[listing.platform]}
        subtitle={firstNote}
        leading={<PlatformTile platform={listing.platform} />}
        trailing={
          <State $inset={trailingInset}>
            <StateLabel {...getListingStyle(listing).state} />
          </State>
        }
      />
      {otherNotes.length > 0 && (
        <Notes>
          {otherNotes.map(note => (
            <Caption key={note}>{note}</Caption>
          ))}
        </Notes>
      )}
    </Column>
  );
}

const State = styled.View<{ $inset: number }>`
  max-width: 40%;
  margin-right: ${({ $inset }) => $inset}px;
`;

const Notes = styled.View`
  margin: -${spacing.sm}px 0 ${spacing.sm}px ${NOTE_INDENT}px;
`;

import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useCurrentArtist } from '../../contexts/WorkspaceContext';
import { formatListingNotes } from '../../formatters/listings';
import { PLATFORM_NAMES } from '../../formatters/platforms';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import type { PartialListing } from '../../model/release';
import { Fill, Row } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { Body, Caption } from '../../theme/typography';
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
  const isNarrow = useIsNarrowLayout();
  const notes = formatListingNotes(listing, market);
  const state = <StateLabel {...getListingStyle(listing).state} />;
  // Below the name is the first note or, without room beside the name, the state.
  const firstNote = notes[0] ? <Caption>{notes[0]}</Caption> : null;
  const otherNotes = isNarrow ? notes : notes.slice(1);
  return (
    <Layout>
      <Summary $gap="md" $inset={trailingInset}>
        <PlatformTile platform={listing.platform} />
        <Fill>
          <Body>{PLATFORM_NAMES[listing.platform]}</Body>
          {isNarrow ? state : firstNote}
        </Fill>
        {!isNarrow && state}
      </Summary>
      {otherNotes.map(note => (
        <Note key={note}>{note}</Note>
      ))}
    </Layout>
  );
}

const Layout = styled.View`
  padding: ${spacing.sm}px 0;
`;

const Summary = styled(Row)<{ $inset: number }>`
  padding-right: ${({ $inset }) => $inset}px;
`;

const Note = styled(Caption)`
  margin-left: ${NOTE_INDENT}px;
`;

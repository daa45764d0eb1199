import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatPlatformNames } from '../../formatters/platforms';
import { useIsTextOnlyLayout } from '../../hooks/useIsTextOnlyLayout';
import type { Track } from '../../model/release';
import { Fill, Row } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { Body, Caption } from '../../theme/typography';
import { CopyButton } from '../common/CopyButton';
import { Footnote } from '../common/Footnote';
import { HelpDisclosure } from '../common/HelpDisclosure';
import { ListPanel } from '../common/ListPanel';
import { Section } from '../common/Section';
import { StateLabel } from '../common/StateLabel';

export function TrackList({
  tracks,
}: {
  tracks: readonly Track[];
}): ReactElement {
  return (
    <Section title="Tracks">
      {tracks.length === 0 ? (
        <Footnote text="No tracks were imported with this release." />
      ) : (
        <ListPanel>
          {tracks.map(track => (
            <TrackRow key={track.id} track={track} />
          ))}
        </ListPanel>
      )}
      <HelpDisclosure label="About UPCs and ISRCs">
        <Caption>
          A UPC identifies a release, and an ISRC identifies one recording. Keep
          both when you switch distributors, so that your play counts and
          playlist spots can carry over.
        </Caption>
        <Caption>
          Some platforms show neither code. There we match by title and artist,
          and say so.
        </Caption>
      </HelpDisclosure>
    </Section>
  );
}

function TrackRow({ track }: { track: Track }): ReactElement {
  const { position, title, isrc, unplayableOn } = track;
  const isTextOnly = useIsTextOnlyLayout();
  return (
    <Layout $gap="md">
      {!isTextOnly && <Position $isCentered>{position}</Position>}
      <Fill accessible>
        <Body>{isTextOnly ? `${position}. ${title}` : title}</Body>
        <Caption>{isrc || 'No ISRC'}</Caption>
        {unplayableOn.length > 0 && (
          <StateLabel
            icon="close-circle"
            color="danger"
            label={`Won't play on ${formatPlatformNames(unplayableOn)}`}
          />
        )}
      </Fill>
      {isrc ? <CopyButton subject={`ISRC of ${title}`} text={isrc} /> : null}
    </Layout>
  );
}

const Layout = styled(Row)`
  padding: ${spacing.sm}px 0;
`;

const Position = styled(Caption)`
  min-width: ${spacing.xl}px;
`;

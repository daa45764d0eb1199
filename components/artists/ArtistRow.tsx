import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatArtistSummary } from '../../formatters/artistStatus';
import { getCheckProblem, type Artist } from '../../model/artist';
import { Fill, Row } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { BodyStrong, Caption } from '../../theme/typography';
import { CoverArt } from '../common/CoverArt';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { ArtistStatusDot } from './ArtistStatusDot';

export const ARTIST_COVER_SIZE = 44;
export const ARTIST_ROW_HEIGHT = 68;

interface ArtistRowProps {
  artist: Artist;
  isCurrent: boolean;
  onSelect(artistId: string): void;
}

export function ArtistRow({
  artist,
  isCurrent,
  onSelect,
}: ArtistRowProps): ReactElement {
  const summary = formatArtistSummary(artist);
  return (
    <Touchable
      role="radio"
      aria-checked={isCurrent}
      aria-label={`${artist.name}, ${summary}`}
      onPress={() => onSelect(artist.id)}
    >
      <Layout $gap="md">
        <CoverArt coverUrl={artist.coverUrl} size={ARTIST_COVER_SIZE} />
        <Fill>
          <BodyStrong numberOfLines={2}>{artist.name}</BodyStrong>
          <Row $gap="sm">
            <ArtistStatusDot artist={artist} />
            <Caption
              $color={getCheckProblem(artist) ? 'warning' : 'textSecondary'}
            >
              {summary}
            </Caption>
          </Row>
        </Fill>
        {isCurrent && <Icon name="check" color="link" />}
      </Layout>
    </Touchable>
  );
}

const Layout = styled(Row)`
  min-height: ${ARTIST_ROW_HEIGHT}px;
  padding: ${spacing.sm}px 0;
`;

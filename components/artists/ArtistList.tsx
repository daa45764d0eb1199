import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import {
  useCurrentArtist,
  useWorkspace,
} from '../../contexts/WorkspaceContext';
import { formatRosterSummary } from '../../formatters/artistStatus';
import { searchArtists, sortArtistsBySeverity } from '../../model/artist';
import { Divider, Tile } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { Body } from '../../theme/typography';
import { Icon, type IconName } from '../common/Icon';
import { ListCell } from '../common/ListCell';
import { PressableRow, type PressableRowProps } from '../common/ListRow';
import { SearchInput } from '../fields/SearchInput';
import { ARTIST_COVER_SIZE, ARTIST_ROW_HEIGHT, ArtistRow } from './ArtistRow';

interface ArtistListProps {
  onSelect(artistId: string): void;
  onOpenRosterAlerts(): void;
  onAddArtist(): void;
}

/** The content of the switcher's sheet. */
export function ArtistList({
  onSelect,
  onOpenRosterAlerts,
  onAddArtist,
}: ArtistListProps): ReactElement {
  const { artists } = useWorkspace();
  const currentArtist = useCurrentArtist();
  const { fontScale } = useWindowDimensions();
  const [searchText, setSearchText] = useState('');

  if (artists.length === 1) {
    return (
      <>
        <ArtistRow artist={currentArtist} isCurrent onSelect={onSelect} />
        <Divider />
        <ActionRow
          icon="plus"
          title="Add an artist"
          subtitle="On the website"
          onPress={onAddArtist}
        />
      </>
    );
  }

  const rosterAlertsRow = (
    <>
      <ActionRow
        icon="bell-outline"
        title="Alerts for all artists"
        subtitle={formatRosterSummary(artists)}
        onPress={onOpenRosterAlerts}
      />
      <Divider />
    </>
  );
  return (
    <>
      <SearchInput
        label="Search artists"
        value={searchText}
        onChangeText={setSearchText}
      />
      <ListFrame $height={(artists.length + 1) * ARTIST_ROW_HEIGHT * fontScale}>
        <FlashList
          data={sortArtistsBySeverity(searchArtists(artists, searchText))}
          keyExtractor={artist => artist.id}
          renderItem={({ item }) => (
            <ArtistRow
              artist={item}
              isCurrent={item.id === currentArtist.id}
              onSelect={onSelect}
            />
          )}
          CellRendererComponent={ListCell}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={searchText === '' ? rosterAlertsRow : null}
          ListEmptyComponent={
            <NoMatch>No artist has that name. Check the spelling.</NoMatch>
          }
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </ListFrame>
    </>
  );
}

function ActionRow({
  icon,
  ...rowProps
}: PressableRowProps & { icon: IconName }): ReactElement {
  const tile = (
    <Tile $size={ARTIST_COVER_SIZE}>
      <Icon name={icon} color="link" />
    </Tile>
  );
  return <PressableRow {...rowProps} isTitleStrong leading={tile} />;
}

// The height follows the whole roster, so that the sheet does not move during a search.
const ListFrame = styled.View<{ $height: number }>`
  flex-shrink: 1;
  height: ${({ $height }) => $height + spacing.lg}px;
`;

const NoMatch = styled(Body).attrs({
  $color: 'textSecondary',
  $isCentered: true,
})`
  padding: ${spacing.xl}px 0;
`;

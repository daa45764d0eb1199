import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { useCurrentArtist } from '../../contexts/WorkspaceContext';
import { formatArtistStatus } from '../../formatters/artistStatus';
import { useSelectArtist } from '../../hooks/useArtist';
import { getCheckProblem } from '../../model/artist';
import { Row } from '../../theme/layout';
import { MAX_HEADER_FONT_SCALE, spacing } from '../../theme/metrics';
import { Caption, Title } from '../../theme/typography';
import { BottomSheet } from '../common/BottomSheet';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { ArtistList } from './ArtistList';
import { ArtistStatusDot } from './ArtistStatusDot';

interface ArtistSwitcherProps {
  /** The form for a pushed screen, where choosing an artist returns to the tab. */
  isCompact?: boolean;
}

export function ArtistSwitcher({
  isCompact,
}: ArtistSwitcherProps): ReactElement {
  const navigation = useNavigation();
  const artist = useCurrentArtist();
  const selectArtist = useSelectArtist();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const Name = isCompact ? Caption : Title;
  const iconSize = isCompact ? 18 : 22;

  function switchArtist(artistId: string): void {
    setIsSheetVisible(false);
    if (isCompact && artistId !== artist.id) {
      navigation.dispatch(StackActions.popToTop());
    }
    selectArtist(artistId);
  }

  function openRosterAlerts(): void {
    setIsSheetVisible(false);
    navigation.navigate('RosterAlerts', undefined, { pop: true });
  }

  function openArtistsPage(): void {
    setIsSheetVisible(false);
    navigation.navigate('Website', { page: 'artists' });
  }

  return (
    <>
      <Trigger
        aria-label={`Switch artist, ${artist.name}, ${formatArtistStatus(artist)}`}
        onPress={() => setIsSheetVisible(true)}
      >
        <Row $gap="sm">
          <ArtistStatusDot artist={artist} />
          <Name
            numberOfLines={isCompact ? 1 : 2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {artist.name}
          </Name>
          {getCheckProblem(artist) && (
            <Icon name="alert" color="warningFill" size={iconSize} />
          )}
          <Icon name="chevron-down" size={iconSize} />
        </Row>
      </Trigger>
      <BottomSheet
        isVisible={isSheetVisible}
        title="Your artists"
        onClose={() => setIsSheetVisible(false)}
      >
        <ArtistList
          onSelect={switchArtist}
          onOpenRosterAlerts={openRosterAlerts}
          onAddArtist={openArtistsPage}
        />
      </BottomSheet>
    </>
  );
}

const Trigger = styled(Touchable)`
  flex-shrink: 1;
  padding: ${spacing.xs}px 0;
`;

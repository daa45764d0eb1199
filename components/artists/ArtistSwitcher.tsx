import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { useCurrentArtist } from '../../contexts/WorkspaceContext';
import { STATUS_COLORS, STATUS_LABELS } from '../../formatters/artistStatus';
import { useSelectArtist } from '../../hooks/useArtist';
import { Row } from '../../theme/layout';
import { Caption, Title } from '../../theme/typography';
import { BottomSheet } from '../common/BottomSheet';
import { Icon } from '../common/Icon';
import { StatusDot } from '../common/StatusDot';
import { Touchable } from '../common/Touchable';
import { ArtistList } from './ArtistList';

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

  function switchArtist(artistId: string): void {
    setIsSheetVisible(false);
    if (isCompact) {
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
        aria-label={`Switch artist, ${artist.name}, ${STATUS_LABELS[artist.status]}`}
        onPress={() => setIsSheetVisible(true)}
      >
        <Row $gap="sm">
          <StatusDot $color={STATUS_COLORS[artist.status]} />
          <Name numberOfLines={1}>{artist.name}</Name>
          <Icon name="chevron-down" size={isCompact ? 18 : 22} />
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
`;

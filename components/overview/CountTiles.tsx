import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { useReports } from '../../hooks/useReports';
import { DEFAULT_ALERT_SELECTION } from '../../model/alert';
import type { Artist, ArtistStatus } from '../../model/artist';
import { isReportOpen } from '../../model/report';
import type { ToolsSection } from '../../navigation/routes';
import { Row, WrappingRow } from '../../theme/layout';
import { radius, spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';
import { Body, Caption } from '../../theme/typography';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const MIN_TILE_WIDTH = 88;

const ALERT_COUNT_COLORS: Partial<Record<ArtistStatus, ColorName>> = {
  red: 'danger',
  amber: 'warning',
};

export function CountTiles({ artist }: { artist: Artist }): ReactElement {
  const navigation = useNavigation();
  // Unlike the server's count, the list includes drafts that are waiting to sync.
  const openReports = useReports(artist.id).data?.filter(isReportOpen);

  function openAlerts(): void {
    navigation.navigate('Home', {
      screen: 'Alerts',
      params: DEFAULT_ALERT_SELECTION,
    });
  }

  function openTools(section: ToolsSection): void {
    navigation.navigate('Home', { screen: 'Tools', params: { section } });
  }

  return (
    <WrappingRow $gap="sm">
      <CountTile
        count={artist.openAlertCount}
        noun="Open alert"
        color={ALERT_COUNT_COLORS[artist.status]}
        onPress={openAlerts}
      />
      <CountTile
        count={openReports?.length ?? artist.openReportCount}
        noun="Open report"
        onPress={() => openTools('reports')}
      />
      <CountTile
        count={artist.activeMoveCount}
        noun="Active move"
        onPress={() => openTools('moves')}
      />
    </WrappingRow>
  );
}

interface CountTileProps {
  count: number;
  /** In the singular. */
  noun: string;
  color?: ColorName;
  onPress(): void;
}

function CountTile({
  count,
  noun,
  color,
  onPress,
}: CountTileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const label = count === 1 ? noun : `${noun}s`;
  return (
    <Frame
      $minWidth={MIN_TILE_WIDTH * fontScale}
      aria-label={`${count} ${label.toLowerCase()}`}
      onPress={onPress}
    >
      <CountRow>
        <Count $color={color}>{count}</Count>
        <Icon name="chevron-right" size={20} />
      </CountRow>
      <Caption>{label}</Caption>
    </Frame>
  );
}

const Frame = styled(Touchable)<{ $minWidth: number }>`
  flex: 1 1 ${({ $minWidth }) => $minWidth}px;
  align-self: stretch;
  justify-content: flex-start;
  padding: ${spacing.sm}px ${spacing.md}px ${spacing.md}px;
  border-radius: ${radius.panel}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const CountRow = styled(Row)`
  justify-content: space-between;
`;

const Count = styled(Body)`
  font-size: 30px;
  line-height: 38px;
`;

import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useCurrentArtist } from '../../contexts/WorkspaceContext';
import { useOwningArtist } from '../../hooks/useArtist';
import { useMove } from '../../hooks/useMoves';
import { isMoveActive } from '../../model/move';
import type { AccountScreenProps } from '../../navigation/routes';
import { hasErrorCode } from '../../services/api/ApiError';
import { Fill, Row } from '../../theme/layout';
import { Title } from '../../theme/typography';
import { CoverArt } from '../common/CoverArt';
import { QueryFallback } from '../common/QueryFallback';
import { ScrollContent } from '../common/ScrollContent';
import { SkeletonBlock, SkeletonRows } from '../common/Skeleton';
import { StackScreen } from '../layout/StackScreen';
import { MoveActions } from './MoveActions';
import { MoveGuide } from './MoveGuide';
import { MoveKitSection } from './MoveKitSection';
import { MoveNotices } from './MoveNotices';
import { MovePlatformSection } from './MovePlatformSection';
import { MoveProgress } from './MoveProgress';

const COVER_SIZE = 72;

export function MoveDetailScreen({
  route,
}: AccountScreenProps<'MoveDetail'>): ReactElement {
  const query = useMove(useCurrentArtist().id, route.params.moveId);
  const move = query.data;
  useOwningArtist(move?.artistId);

  if (!move || hasErrorCode(query.error, 'not_found')) {
    return (
      <StackScreen title="Move Guard">
        <QueryFallback
          query={query}
          subject="this move"
          skeleton={<MoveSkeleton />}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title="Move Guard" query={query}>
      <ScrollContent isRefreshable>
        <Header $gap="md">
          <CoverArt coverUrl={move.coverUrl} size={COVER_SIZE} />
          <Fill>
            <Title role="heading" numberOfLines={3}>
              {move.kit.title}
            </Title>
            <MoveProgress move={move} />
          </Fill>
        </Header>
        <MoveNotices move={move} />
        <MoveKitSection kit={move.kit} />
        <MovePlatformSection move={move} />
        {isMoveActive(move) && <MoveGuide reason={move.reason} />}
      </ScrollContent>
      {isMoveActive(move) && <MoveActions move={move} />}
    </StackScreen>
  );
}

function MoveSkeleton(): ReactElement {
  return (
    <>
      <SkeletonRows rowCount={1} tileSize={COVER_SIZE} />
      <SkeletonBlock $height={64} />
      <SkeletonBlock $height={156} />
      <SkeletonRows tileSize={36} />
    </>
  );
}

const Header = styled(Row)`
  align-items: flex-start;
`;

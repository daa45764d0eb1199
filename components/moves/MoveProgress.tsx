import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatDay } from '../../formatters/dates';
import { formatMatchCount, formatMoveRoute } from '../../formatters/moves';
import { useDistributors } from '../../hooks/useReferenceData';
import {
  isMoveActive,
  sortPlatformsByState,
  type Move,
  type MovePlatform,
  type MovePlatformState,
} from '../../model/move';
import { Column } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';
import { Caption } from '../../theme/typography';
import { SegmentBar } from '../common/SegmentBar';

const SEGMENT_ORDER: MovePlatformState[] = [
  'matched',
  'found',
  'mismatch',
  'waiting',
];

const SEGMENT_COLORS: Record<MovePlatformState, ColorName> = {
  matched: 'successMuted',
  found: 'warningFill',
  mismatch: 'danger',
  waiting: 'border',
};

/** The lines below a move's title: its distributors, date and a segment per platform. */
export function MoveProgress({ move }: { move: Move }): ReactElement {
  const route = formatMoveRoute(move, useDistributors().data);
  const date = isMoveActive(move)
    ? `expected ${formatDay(move.expectedDate)}`
    : `ended ${formatDay(move.endedAt)}`;
  return (
    <Column $gap="xs">
      <Caption>{`${route} · ${date}`}</Caption>
      <BarMargin>
        <SegmentBar
          colors={sortPlatformsByState(move, SEGMENT_ORDER).map(
            getSegmentColor,
          )}
        />
      </BarMargin>
      <Caption $color="textPrimary">{formatMatchCount(move)}</Caption>
    </Column>
  );
}

function getSegmentColor({ state, hasIsrcWarning }: MovePlatform): ColorName {
  return state === 'matched' && hasIsrcWarning
    ? 'warningFill'
    : SEGMENT_COLORS[state];
}

const BarMargin = styled.View`
  padding-top: ${spacing.xs}px;
`;

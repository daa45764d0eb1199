import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatMatchCount } from '../../formatters/moves';
import { isMoveActive, isMoveComplete, type Move } from '../../model/move';
import { Fill } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { RowTitle } from '../../theme/typography';
import { CoverArt } from '../common/CoverArt';
import { StateLabel, type StateLabelProps } from '../common/StateLabel';
import { Touchable } from '../common/Touchable';
import { MoveProgress } from './MoveProgress';

const STATE_LABELS: Record<Move['state'], StateLabelProps> = {
  watching: { label: 'Watching', icon: 'radar', color: 'textSecondary' },
  partly_matched: {
    label: 'Partly matched',
    icon: 'circle-half-full',
    color: 'link',
  },
  matched: {
    label: 'Matched · keep both up',
    icon: 'check-circle',
    color: 'link',
  },
  mismatch: { label: 'Mismatch', icon: 'close-circle', color: 'danger' },
  canceled: { label: 'Canceled', icon: 'cancel', color: 'neutral' },
  done: { label: 'Finished', icon: 'flag-checkered', color: 'neutral' },
};

export function MoveRow({ move }: { move: Move }): ReactElement {
  const navigation = useNavigation();
  const stateLabel = getStateLabel(move);
  return (
    <Link
      aria-label={`${move.kit.title}, ${stateLabel.label}, ${formatMatchCount(move)}`}
      onPress={() => navigation.navigate('MoveDetail', { moveId: move.id })}
    >
      <CoverArt coverUrl={move.coverUrl} size={56} />
      <Fill>
        <StateLabel {...stateLabel} />
        <RowTitle numberOfLines={2}>{move.kit.title}</RowTitle>
        <MoveProgress move={move} />
      </Fill>
    </Link>
  );
}

function getStateLabel(move: Move): StateLabelProps {
  const stateLabel = STATE_LABELS[move.state];
  if (!isMoveActive(move) || move.state === 'mismatch') {
    return stateLabel;
  }
  if (move.verdict === 'isrc_warning') {
    return { label: 'ISRCs differ', icon: 'alert-circle', color: 'warning' };
  }
  if (move.isOverdue) {
    return {
      label: `${stateLabel.label} · overdue`,
      icon: 'clock-alert',
      color: 'warning',
    };
  }
  return isMoveComplete(move)
    ? { label: 'Ready to finish', icon: 'check-circle', color: 'success' }
    : stateLabel;
}

const Link = styled(Touchable)`
  flex-direction: row;
  gap: ${spacing.md}px;
  padding: ${spacing.md}px 0;
`;

import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { describeMovePlatform } from '../../formatters/moves';
import { PLATFORM_NAMES } from '../../formatters/platforms';
import {
  isMoveActive,
  sortPlatformsByState,
  type Move,
  type MovePlatform,
  type MovePlatformState,
} from '../../model/move';
import type { PlatformCode } from '../../model/platform';
import { Fill, Row, WrappingRow } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { Body, Caption } from '../../theme/typography';
import { BottomSheet } from '../common/BottomSheet';
import { Icon } from '../common/Icon';
import { ListPanel } from '../common/ListPanel';
import { PlatformTile } from '../common/PlatformMark';
import { Section } from '../common/Section';
import { StateLabel, type StateLabelProps } from '../common/StateLabel';
import { Touchable } from '../common/Touchable';
import { MovePlatformDetails } from './MovePlatformDetails';

/** Rows that need the user come first. */
const ROW_ORDER: MovePlatformState[] = [
  'mismatch',
  'found',
  'waiting',
  'matched',
];

const STATE_LABELS: Record<MovePlatformState, StateLabelProps> = {
  mismatch: { label: 'Mismatch', icon: 'close-circle', color: 'danger' },
  found: { label: 'Found', icon: 'help-circle', color: 'warning' },
  waiting: { label: 'Waiting', icon: 'clock-outline', color: 'textSecondary' },
  matched: { label: 'Matched', icon: 'check-circle', color: 'success' },
};

export function MovePlatformSection({ move }: { move: Move }): ReactElement {
  const [selectedPlatform, setSelectedPlatform] = useState<PlatformCode>();
  const selectedRow = move.platforms.find(
    row => row.platform === selectedPlatform,
  );
  const isActive = isMoveActive(move);

  return (
    <Section title={isActive ? 'New version' : 'When the move ended'}>
      <ListPanel>
        {sortPlatformsByState(move, ROW_ORDER).map(row => (
          <PlatformRow
            key={row.platform}
            row={row}
            summary={isActive ? describeMovePlatform(row).summary : undefined}
            onPress={() => setSelectedPlatform(row.platform)}
          />
        ))}
      </ListPanel>
      <BottomSheet
        isVisible={selectedRow !== undefined}
        title={selectedRow ? PLATFORM_NAMES[selectedRow.platform] : ''}
        onClose={() => setSelectedPlatform(undefined)}
      >
        {selectedRow && (
          <>
            <Row aria-live="polite">
              <StateLabel {...getStateLabel(selectedRow)} />
            </Row>
            <MovePlatformDetails move={move} row={selectedRow} />
          </>
        )}
      </BottomSheet>
    </Section>
  );
}

function PlatformRow({
  row,
  summary,
  onPress,
}: {
  row: MovePlatform;
  summary: string | undefined;
  onPress(): void;
}): ReactElement {
  const name = PLATFORM_NAMES[row.platform];
  const stateLabel = getStateLabel(row);
  return (
    <RowTarget
      aria-label={[name, stateLabel.label, summary].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <PlatformTile platform={row.platform} />
      <Fill>
        <FirstLine>
          <Body>{name}</Body>
          <Row>
            <StateLabel {...stateLabel} />
            <Icon name="chevron-right" size={20} />
          </Row>
        </FirstLine>
        {summary ? <Caption>{summary}</Caption> : null}
      </Fill>
    </RowTarget>
  );
}

function getStateLabel({
  state,
  hasIsrcWarning,
}: MovePlatform): StateLabelProps {
  return state === 'matched' && hasIsrcWarning
    ? { ...STATE_LABELS.matched, icon: 'alert-circle', color: 'warning' }
    : STATE_LABELS[state];
}

const RowTarget = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  padding: ${spacing.sm}px 0;
`;

const FirstLine = styled(WrappingRow)`
  justify-content: space-between;
  column-gap: ${spacing.xs}px;
`;

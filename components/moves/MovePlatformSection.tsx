import { useState, type ReactElement } from 'react';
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
import { Row } from '../../theme/layout';
import { BottomSheet } from '../common/BottomSheet';
import { Icon } from '../common/Icon';
import { ListPanel } from '../common/ListPanel';
import { PlatformStatusRow } from '../common/PlatformStatusRow';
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
  const stateLabel = getStateLabel(row);
  const notes = summary ? [summary] : [];
  const labelParts = [PLATFORM_NAMES[row.platform], stateLabel.label, ...notes];
  return (
    <Touchable aria-label={labelParts.join(', ')} onPress={onPress}>
      <PlatformStatusRow
        platform={row.platform}
        state={stateLabel}
        notes={notes}
        trailing={<Icon name="chevron-right" size={20} />}
      />
    </Touchable>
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

import type { ReactElement } from 'react';
import { useCurrentArtist } from '../../contexts/WorkspaceContext';
import { formatDay } from '../../formatters/dates';
import { formatDistributorName } from '../../formatters/distributors';
import { formatMoveVerdict } from '../../formatters/moveVerdict';
import { formatPlatformNames } from '../../formatters/platforms';
import { useDistributor } from '../../hooks/useReferenceData';
import {
  isMoveActive,
  isMoveComplete,
  listMovePlatforms,
  type Move,
} from '../../model/move';
import {
  Notice,
  ResultMessage,
  type MessageProps,
} from '../common/ResultMessage';

/** The verdict, then anything else that needs the user's attention. */
export function MoveNotices({ move }: { move: Move }): ReactElement {
  return (
    <>
      <ResultMessage {...getVerdictStyle(move)} {...formatMoveVerdict(move)} />
      {isMoveActive(move) && <MoveWarnings move={move} />}
    </>
  );
}

function MoveWarnings({ move }: { move: Move }): ReactElement {
  const { monitoringOn } = useCurrentArtist();
  const distributorName = formatDistributorName(
    useDistributor(move.newDistributorId),
    'your new distributor',
  );
  const isrcWarningPlatforms = listMovePlatforms(
    move,
    row => row.hasIsrcWarning,
  );
  return (
    <>
      {isrcWarningPlatforms.length > 0 && (
        <Notice
          tone="danger"
          title="Play counts may be lost."
          detail={`The new version has your UPC but different ISRCs on ${formatPlatformNames(isrcWarningPlatforms)}. Ask ${distributorName} to use the ISRCs in your move kit.`}
        />
      )}
      {move.isOverdue && (
        <Notice
          tone="neutral"
          icon="clock-alert-outline"
          title={`Overdue: expected on ${formatDay(move.expectedDate)}.`}
          detail={`Ask ${distributorName} for the status of the delivery.`}
        />
      )}
      {!monitoringOn && (
        <Notice
          tone="neutral"
          icon="pause-circle-outline"
          title="Monitoring is off."
          detail="This move updates only when you run a check. Turn monitoring on in Overview."
        />
      )}
    </>
  );
}

function getVerdictStyle(move: Move): Pick<MessageProps, 'tone' | 'icon'> {
  if (move.state === 'canceled') {
    return { tone: 'neutral', icon: 'cancel' };
  }
  if (isMoveComplete(move)) {
    return { tone: 'success' };
  }
  if (move.state === 'done') {
    return { tone: 'neutral', icon: 'flag-checkered' };
  }
  if (move.reason === 'distributor_switch') {
    return { tone: 'warning', icon: 'hand-back-right-outline' };
  }
  const needsCorrection =
    move.verdict === 'mismatch' || move.verdict === 'isrc_warning';
  return needsCorrection
    ? { tone: 'warning' }
    : { tone: 'neutral', icon: 'clock-outline' };
}

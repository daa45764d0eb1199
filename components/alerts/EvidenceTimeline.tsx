import type { ReactElement } from 'react';
import { formatDayAndTime } from '../../formatters/dates';
import { capitalizeText } from '../../formatters/text';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import type { Alert } from '../../model/alert';
import { Column } from '../../theme/layout';
import { Caption } from '../../theme/typography';
import { Icon } from '../common/Icon';
import { ListPanel } from '../common/ListPanel';
import { ListRow } from '../common/ListRow';
import { PlatformLinkRow } from '../common/PlatformLinkRow';
import type { StateLabelProps } from '../common/StateLabel';

interface TimelineStep extends StateLabelProps {
  time: string | undefined;
}

/** When the problem was seen, oldest first, followed by the platform's page. */
export function EvidenceTimeline({ alert }: { alert: Alert }): ReactElement {
  const { url } = alert.evidence;
  return (
    <ListPanel>
      {listSteps(alert).map(step => (
        <TimelineRow key={step.label} {...step} />
      ))}
      {url ? <PlatformLinkRow platform={alert.platform} url={url} /> : null}
    </ListPanel>
  );
}

function TimelineRow({ label, icon, color, time }: TimelineStep): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const formattedTime = capitalizeText(formatDayAndTime(time));
  return (
    <Column accessible>
      <ListRow
        title={label}
        subtitle={isNarrow ? formattedTime : undefined}
        leading={<Icon name={icon} color={color} size={20} />}
        trailing={!isNarrow && <Caption>{formattedTime}</Caption>}
      />
    </Column>
  );
}

function listSteps(alert: Alert): TimelineStep[] {
  const steps: TimelineStep[] = [
    {
      label: 'Last seen live',
      icon: 'check-circle',
      color: 'success',
      time: alert.type === 'takedown' ? alert.evidence.lastSeenAt : undefined,
    },
    ...listDetectionSteps(alert),
    {
      label: 'Problem ended',
      icon: 'check-circle',
      color: 'success',
      time: alert.causeEndedAt,
    },
  ];
  return steps.filter(({ time }) => time !== undefined);
}

function listDetectionSteps({
  kind,
  detectedAt,
  evidence: { firstMissedAt },
}: Alert): TimelineStep[] {
  if (!firstMissedAt) {
    return [
      { label: 'Detected', icon: 'radar', color: 'link', time: detectedAt },
    ];
  }
  const isListed = kind === 'track_unplayable' || kind === 'market_blocked';
  const label = isListed ? 'Not playable' : 'Not found';
  return [
    { label, icon: 'help-circle', color: 'warning', time: firstMissedAt },
    {
      label: `${label} again`,
      icon: 'close-circle',
      color: 'danger',
      time: detectedAt,
    },
  ];
}

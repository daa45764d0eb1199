import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatDayAndTime } from '../../formatters/dates';
import { capitalizeText } from '../../formatters/text';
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
      {listSteps(alert).map(({ label, icon, color, time }) => (
        <Column key={label} accessible>
          <ListRow
            title={label}
            leading={<Icon name={icon} color={color} size={20} />}
            trailing={<Time>{capitalizeText(formatDayAndTime(time))}</Time>}
          />
        </Column>
      ))}
      {url ? <PlatformLinkRow platform={alert.platform} url={url} /> : null}
    </ListPanel>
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

const Time = styled(Caption)`
  max-width: 40%;
  text-align: right;
`;

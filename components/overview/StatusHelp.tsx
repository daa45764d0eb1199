import type { ReactElement } from 'react';
import { STATUS_COLORS } from '../../formatters/artistStatus';
import type { ArtistStatus } from '../../model/artist';
import { Row } from '../../theme/layout';
import { Caption } from '../../theme/typography';
import { HelpDisclosure } from '../common/HelpDisclosure';
import { StatusDot } from '../common/StatusDot';

const LEGEND: { status: ArtistStatus; isHollow?: boolean; text: string }[] = [
  { status: 'green', text: 'Green: no open alerts.' },
  {
    status: 'green',
    isHollow: true,
    text: "Green ring: no open alerts, but we can't say that everything is live.",
  },
  { status: 'amber', text: 'Amber: a low or medium alert is open.' },
  { status: 'red', text: 'Red: a takedown or another high alert is open.' },
  { status: 'grey', text: 'Grey: monitoring is off.' },
];

export function StatusHelp(): ReactElement {
  return (
    <HelpDisclosure label="What the light means">
      {LEGEND.map(({ status, isHollow, text }) => (
        <Row key={text} $gap="sm">
          <StatusDot $color={STATUS_COLORS[status]} $isHollow={isHollow} />
          <Caption $color="textPrimary">{text}</Caption>
        </Row>
      ))}
      <Caption>
        Each arc around the record is one platform. A grey arc has no current
        result. The record spins while a check runs.
      </Caption>
      <Caption>
        We report a takedown only after two checks in a row miss a release, so a
        platform's hiccup won't alarm you.
      </Caption>
    </HelpDisclosure>
  );
}

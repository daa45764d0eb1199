import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatDayAndTime } from '../../formatters/dates';
import { capitalizeText, formatList } from '../../formatters/text';
import type { ListingEvent } from '../../model/release';
import { Column, Fill, Row } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { Body, BodyStrong, Caption } from '../../theme/typography';
import { FieldDiff } from '../common/FieldDiff';
import { Footnote } from '../common/Footnote';
import { Icon } from '../common/Icon';
import type { StateLabelProps } from '../common/StateLabel';

const EVENT_STYLES: Record<ListingEvent['type'], StateLabelProps> = {
  first_seen: { label: 'First seen', icon: 'star-circle', color: 'link' },
  changed: {
    label: 'Details changed',
    icon: 'pencil-circle',
    color: 'warning',
  },
  change_reverted: {
    label: 'Details changed back',
    icon: 'check-circle',
    color: 'success',
  },
  missing: { label: 'Went missing', icon: 'close-circle', color: 'danger' },
  blocked: {
    label: 'Blocked in your country',
    icon: 'minus-circle',
    color: 'danger',
  },
  back: { label: 'Live again', icon: 'check-circle', color: 'success' },
  track_unplayable: {
    label: 'Stopped playing',
    icon: 'alert-circle',
    color: 'danger',
  },
  track_back: {
    label: 'Playing again',
    icon: 'check-circle',
    color: 'success',
  },
  moved: {
    label: 'Replaced by the new version',
    icon: 'swap-horizontal-circle',
    color: 'link',
  },
};

/** A listing's transitions, newest first. */
export function ListingTimeline({
  events,
}: {
  events: readonly ListingEvent[];
}): ReactElement {
  if (events.length === 0) {
    return (
      <Footnote
        icon="history"
        text="Nothing yet. The timeline starts when a check first finds this release here."
      />
    );
  }
  return (
    <Column>
      {events.map((event, index) => (
        <TimelineEntry
          key={event.id}
          event={event}
          isLast={index === events.length - 1}
        />
      ))}
    </Column>
  );
}

interface TimelineEntryProps {
  event: ListingEvent;
  isLast: boolean;
}

function TimelineEntry({ event, isLast }: TimelineEntryProps): ReactElement {
  const { label, icon, color } = EVENT_STYLES[event.type];
  const { occurredAt, changes = [], recordings = [] } = event;
  return (
    <Entry $gap="md">
      <Rail>
        <Icon name={icon} color={color} />
        {!isLast && <Connector />}
      </Rail>
      <Content $gap="sm">
        <Column accessible>
          <BodyStrong>{label}</BodyStrong>
          {recordings.length > 0 && (
            <Body>
              {formatList(recordings.map(({ title }) => `“${title}”`))}
            </Body>
          )}
          <Caption>{capitalizeText(formatDayAndTime(occurredAt))}</Caption>
        </Column>
        {changes.map(change => (
          <FieldDiff key={change.field} variant="history" change={change} />
        ))}
      </Content>
    </Entry>
  );
}

const Entry = styled(Row)`
  align-items: stretch;
`;

const Rail = styled(Column)`
  align-items: center;
`;

const Connector = styled.View`
  flex: 1;
  width: 2px;
  margin: ${spacing.xs}px 0;
  background-color: ${({ theme }) => theme.colors.border};
`;

const Content = styled(Fill)`
  padding-bottom: ${spacing.lg}px;
`;

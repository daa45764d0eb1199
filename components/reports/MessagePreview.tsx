import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ReportMessage } from '../../model/report';
import { Column, Fill, Row } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { Body, Caption } from '../../theme/typography';
import { CopyButton } from '../common/CopyButton';
import { ListPanel } from '../common/ListPanel';
import { TextLink } from '../common/TextLink';

const COLLAPSED_LINE_COUNT = 4;

export function MessagePreview({
  message,
}: {
  message: ReportMessage;
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = message.body.split('\n').length > COLLAPSED_LINE_COUNT;
  return (
    <ListPanel>
      {message.deliveryMethod === 'email' && (
        <MessagePart label="Recipient" text={message.recipient} />
      )}
      <MessagePart label="Subject" text={message.subject} />
      <Column>
        <MessagePart
          label="Message"
          text={message.body}
          isCollapsed={isCollapsible && !isExpanded}
        />
        {isCollapsible && (
          <TextLink
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={isExpanded ? 'Show less' : 'Show the whole message'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Column>
    </ListPanel>
  );
}

function MessagePart({
  label,
  text,
  isCollapsed,
}: {
  label: string;
  text: string;
  isCollapsed?: boolean;
}): ReactElement {
  return (
    <PartLayout $gap="lg">
      <Fill>
        <Caption>{label}</Caption>
        {isCollapsed ? (
          <Body numberOfLines={COLLAPSED_LINE_COUNT}>
            {text.replace(/\n+/g, ' ')}
          </Body>
        ) : (
          <Body>{text}</Body>
        )}
      </Fill>
      <CopyButton subject={label} text={text} />
    </PartLayout>
  );
}

const PartLayout = styled(Row)`
  align-items: flex-start;
  padding: ${spacing.md}px 0 ${spacing.sm}px;
`;

import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatAlertLabel } from '../../formatters/alerts';
import { formatAge } from '../../formatters/dates';
import type { AlertClassification, AlertGroup } from '../../model/alert';
import { Fill, Row, WrappingRow } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { Body, BodyStrong, Caption } from '../../theme/typography';
import { StatusDot } from '../common/StatusDot';
import { Touchable } from '../common/Touchable';
import { AlertArtwork } from './AlertArtwork';
import { AlertLabel } from './AlertLabel';

interface AlertRowProps {
  group: AlertGroup;
  /** Replaces the summary in a list that covers several artists. */
  artistName?: string;
}

export function AlertRow({ group, artistName }: AlertRowProps): ReactElement {
  return (
    <MemoizedRowContent
      id={group.id}
      type={group.type}
      kind={group.kind}
      severity={group.severity}
      state={group.state}
      title={group.title}
      subtitle={artistName ?? group.summary}
      coverUrl={group.firstAlert.coverUrl}
      age={formatAge(group.detectedAt)}
      isUnread={!group.readAt}
    />
  );
}

interface RowContentProps
  extends AlertClassification, Pick<AlertGroup, 'id' | 'kind' | 'title'> {
  subtitle: string;
  coverUrl: string | undefined;
  age: string;
  isUnread: boolean;
}

function RowContent({
  id,
  kind,
  title,
  subtitle,
  coverUrl,
  age,
  isUnread,
  ...classification
}: RowContentProps): ReactElement {
  const navigation = useNavigation();
  const TitleText = isUnread ? BodyStrong : Body;
  const label = [
    title,
    subtitle,
    formatAlertLabel(classification),
    age,
    isUnread ? 'unread' : 'read',
  ].join(', ');
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('AlertDetail', { groupId: id })}
    >
      <Layout $gap="md">
        <AlertArtwork kind={kind} coverUrl={coverUrl} size={56} />
        <Fill>
          <FirstLine>
            <AlertLabel {...classification} />
            <Row $gap="sm">
              <Caption>{age}</Caption>
              {isUnread && <StatusDot $color="link" />}
            </Row>
          </FirstLine>
          <TitleText>{title}</TitleText>
          <Caption>{subtitle}</Caption>
        </Fill>
      </Layout>
    </Touchable>
  );
}

// The props are primitives, because a refetch that reorders the list replaces every moved group object.
const MemoizedRowContent = memo(RowContent);

const Layout = styled(Row)`
  align-items: flex-start;
  padding: ${spacing.md}px 0;
`;

const FirstLine = styled(WrappingRow)`
  justify-content: space-between;
  column-gap: ${spacing.sm}px;
`;

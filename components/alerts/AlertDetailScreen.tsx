import type { ReactElement } from 'react';
import { useAlertGroup, useCloseAlertGroup } from '../../hooks/useAlerts';
import { useOwningArtist } from '../../hooks/useArtist';
import { useMarkGroupRead } from '../../hooks/useReadMarks';
import type { AlertGroup } from '../../model/alert';
import type { AccountScreenProps } from '../../navigation/routes';
import { hasErrorCode } from '../../services/api/ApiError';
import { Column } from '../../theme/layout';
import { Body, Heading, Title } from '../../theme/typography';
import { QueryFallback } from '../common/QueryFallback';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { SkeletonBlock } from '../common/Skeleton';
import { StackScreen } from '../layout/StackScreen';
import { AlertEvidence } from './AlertEvidence';
import { AlertFooter } from './AlertFooter';
import { AlertLabel } from './AlertLabel';
import { AlertReleaseLink } from './AlertReleaseLink';
import { ClaimButtons } from './ClaimButtons';
import { GroupEvidence } from './GroupEvidence';
import { SentReportLink } from './SentReportLink';

/** A longer title would push the evidence off the screen at the heading's size. */
const MAX_HEADING_LENGTH = 70;

const SKELETON = (
  <>
    <SkeletonBlock $height={16} $widthPercent={35} />
    <SkeletonBlock $height={64} $widthPercent={85} />
    <SkeletonBlock $height={72} />
    <SkeletonBlock $height={208} />
  </>
);

export function AlertDetailScreen({
  route,
}: AccountScreenProps<'AlertDetail'>): ReactElement {
  const query = useAlertGroup(route.params.groupId);
  const group = query.data;
  useOwningArtist(group?.artistId);

  if (!group || hasErrorCode(query.error, 'not_found')) {
    return (
      <StackScreen title="Alert">
        <QueryFallback query={query} subject="this alert" skeleton={SKELETON} />
      </StackScreen>
    );
  }
  return (
    <StackScreen title="Alert" query={query}>
      <AlertDetail key={group.id} group={group} />
    </StackScreen>
  );
}

function AlertDetail({ group }: { group: AlertGroup }): ReactElement {
  const closeGroup = useCloseAlertGroup(group.id);
  useMarkGroupRead(group);
  const TitleText = group.title.length > MAX_HEADING_LENGTH ? Title : Heading;
  // With several releases, the likely cause matters more than one release's evidence.
  const isAdviceFirst = group.releaseCount > 1;
  const advice = (
    <Section title="Next step">
      <Body>{group.advice}</Body>
    </Section>
  );

  return (
    <>
      <ScrollContent isRefreshable>
        <Column $gap="sm">
          <AlertLabel
            type={group.type}
            severity={group.severity}
            state={group.state}
          />
          <TitleText role="heading">{group.title}</TitleText>
          <Body $color="textSecondary">{group.summary}</Body>
        </Column>
        {group.releaseCount === 1 && <AlertReleaseLink group={group} />}
        <SentReportLink group={group} />
        {isAdviceFirst && advice}
        {group.alertCount > 1 ? (
          <GroupEvidence group={group} />
        ) : (
          <Section title="Evidence">
            <AlertEvidence alert={group.firstAlert} />
          </Section>
        )}
        {group.kind === 'foreign_release' && group.state === 'open' && (
          <ClaimButtons group={group} closeGroup={closeGroup} />
        )}
        {!isAdviceFirst && advice}
      </ScrollContent>
      <AlertFooter group={group} closeGroup={closeGroup} />
    </>
  );
}

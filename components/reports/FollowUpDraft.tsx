import type { ReactElement } from 'react';
import { draftFollowUp } from '../../formatters/drafts/followUp';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useReportWrites } from '../../hooks/useReports';
import type { Report } from '../../model/report';
import { getDestination } from '../../model/drafts/reportDestination';
import type { ReportCatalog } from '../../model/drafts/reportSources';
import { Body, Heading } from '../../theme/typography';
import { Button, ButtonRow } from '../common/Button';
import { ScrollContent } from '../common/ScrollContent';
import { ScreenFooter } from '../layout/ScreenContainer';
import { MessageHandoff } from './MessageHandoff';
import { MessagePreview } from './MessagePreview';

interface FollowUpDraftProps {
  report: Report;
  catalog: ReportCatalog;
  onDone(): void;
}

export function FollowUpDraft({
  report,
  catalog,
  onDone,
}: FollowUpDraftProps): ReactElement {
  const { saveReport } = useReportWrites();
  useAndroidBack(true, onDone);
  const message = draftFollowUp(report, catalog.artist.name);

  function markFollowedUp(): void {
    saveReport({ ...report, followedUpAt: new Date().toISOString() });
    onDone();
  }

  return (
    <>
      <ScrollContent>
        <Heading>Send a follow-up</Heading>
        <Body $color="textSecondary">
          If they gave you a ticket, paste this into a reply to it, so that it
          stays with your first message.
        </Body>
        <MessageHandoff
          message={message}
          formUrl={getDestination(report, catalog).formUrl}
        />
        <MessagePreview message={message} />
      </ScrollContent>
      <ScreenFooter>
        <ButtonRow>
          <Button variant="subtle" label="Not now" onPress={onDone} />
          <Button label="I've sent it" onPress={markFollowedUp} />
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}

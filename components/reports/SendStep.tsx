import type { ReactElement } from 'react';
import { formatDestinationName } from '../../formatters/reports';
import type { StepProps } from '../../hooks/useReportWizard';
import { getDestination } from '../../model/drafts/reportDestination';
import { Body } from '../../theme/typography';
import { MessageHandoff } from './MessageHandoff';
import { MessagePreview } from './MessagePreview';

export function SendStep({ report, sources }: StepProps): ReactElement {
  const destination = getDestination(report, sources);
  return (
    <>
      <Body $color="textSecondary">
        {`Stillspin sends nothing for you. Send this to ${formatDestinationName(destination)}, then come back and tap “I've sent it”.`}
      </Body>
      <MessageHandoff message={report} formUrl={destination.formUrl} />
      <MessagePreview message={report} />
    </>
  );
}

import type { ReactElement } from 'react';
import { formatDestinationName } from '../../formatters/reports';
import type { StepProps } from '../../hooks/useReportWizard';
import type { DeliveryMethod } from '../../model/report';
import { getDestination } from '../../model/drafts/reportDestination';
import { getHost } from '../../model/url';
import { Footnote } from '../common/Footnote';
import type { Option } from '../common/Option';
import { SegmentedControl } from '../common/SegmentedControl';
import { TextField } from '../fields/TextField';

/** The limits of `ReportUpdate` in server/openapi.yaml. */
const MAX_LENGTHS = { recipient: 320, subject: 1_000, body: 500_000 };

const DELIVERY_OPTIONS: Option<DeliveryMethod>[] = [
  { value: 'email', label: 'Send by email' },
  { value: 'form', label: 'Use their support form' },
];

export function ReviewStep({
  report,
  sources,
  errors,
  onEdit,
}: StepProps): ReactElement {
  const destination = getDestination(report, sources);
  const addressNote = destination.email
    ? ''
    : `We have no verified email address for ${formatDestinationName(destination)}. `;
  // Without a known address, the user may still have a form or a chat to paste into.
  const canUseForm = !destination.email || destination.formUrl !== undefined;
  const formNote = destination.formUrl
    ? `Next, you'll copy this draft and find their form on ${getHost(destination.formUrl)}.`
    : "Next, you'll copy this draft to paste into their form or chat.";

  return (
    <>
      {(canUseForm || report.deliveryMethod === 'form') && (
        <SegmentedControl
          label="How to send it"
          options={DELIVERY_OPTIONS}
          value={report.deliveryMethod}
          onChange={deliveryMethod =>
            onEdit({ type: 'changeDelivery', changes: { deliveryMethod } })
          }
        />
      )}
      {report.deliveryMethod === 'form' ? (
        <Footnote icon="form-select" text={addressNote + formNote} />
      ) : (
        <TextField
          label="To"
          hint={addressNote && `${addressNote}Enter the one they gave you.`}
          error={errors.recipient}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_LENGTHS.recipient}
          value={report.recipient}
          onChangeText={recipient =>
            onEdit({ type: 'changeDelivery', changes: { recipient } })
          }
        />
      )}
      <TextField
        label="Subject"
        multiline
        submitBehavior="blurAndSubmit"
        maxLength={MAX_LENGTHS.subject}
        value={report.subject}
        onChangeText={subject =>
          onEdit({ type: 'editText', changes: { subject } })
        }
      />
      <TextField
        label="Message"
        error={errors.body}
        multiline
        scrollEnabled={false}
        minHeight={160}
        maxLength={MAX_LENGTHS.body}
        value={report.body}
        onChangeText={body => onEdit({ type: 'editText', changes: { body } })}
      />
      <Footnote text="Nothing is sent until you send it yourself." />
    </>
  );
}

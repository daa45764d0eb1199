import moment from 'moment';
import type { Report, ReportMessage } from '../../model/report';
import { formatLetter, joinParagraphs } from './parts';

/** Says that the problem continues only when checks still see it. */
export function draftFollowUp(
  report: Report,
  artistName: string,
): ReportMessage {
  const sentDate = moment(report.sentAt).format('D MMM YYYY');
  const reference = `I am following up on my message of ${sentDate}, copied below.`;
  const letter = formatLetter(
    report.facts.signature ?? artistName,
    report.problemState === 'present'
      ? `${reference} The problem has not been fixed.`
      : reference,
    'Please tell me where this stands and when I can expect it to be resolved.',
  );
  return {
    deliveryMethod: report.deliveryMethod,
    recipient: report.recipient,
    subject: `Follow-up: ${report.subject}`,
    body: joinParagraphs(
      letter,
      `--- My message of ${sentDate} ---`,
      report.body,
    ),
  };
}

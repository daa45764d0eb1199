import moment from 'moment';
import type { Schemas } from './schemas';

export type Report = Schemas['Report'];
export type ReportKind = Schemas['ReportKind'];
export type ReportFacts = Schemas['ReportFacts'];
export type DeliveryMethod = Schemas['DeliveryMethod'];

/** What a report is about. */
export type ReportScope = Pick<Report, 'kind' | 'releaseIds' | 'platforms'>;
export type ReportDelivery = Pick<Report, 'deliveryMethod' | 'recipient'>;
export type ReportText = Pick<Report, 'subject' | 'body'>;
export type ReportMessage = ReportDelivery & ReportText;

export const REPORT_STEPS = { scope: 1, facts: 2, review: 3, send: 4 } as const;
const FOLLOW_UP_DELAY_DAYS = 7;

/** The report's state, with `sent_by_user` split by what the user should do next. */
export type ReportStatus =
  'draft' | 'ready' | 'waiting' | 'follow_up_due' | 'fixed' | 'closed';

export function isReportOpen({ state }: Report): boolean {
  return state !== 'closed';
}

export function isReportUnsent({ state }: Report): boolean {
  return state === 'draft' || state === 'ready';
}

/** A wrong-profile report without a release is about another artist's music. */
export function isAboutForeignRelease({
  kind,
  releaseIds,
}: ReportScope): boolean {
  return kind === 'wrong_profile' && releaseIds.length === 0;
}

export function getWaitingDayCount({ sentAt }: Report): number {
  return Math.max(0, moment().diff(sentAt, 'days'));
}

export function getFollowUpTime({ followedUpAt, sentAt }: Report): string {
  return moment(followedUpAt ?? sentAt)
    .add(FOLLOW_UP_DELAY_DAYS, 'days')
    .toISOString();
}

export function getReportStatus(report: Report): ReportStatus {
  if (report.state !== 'sent_by_user') {
    return report.state;
  }
  if (report.problemState === 'ended') {
    return 'fixed';
  }
  return moment().isBefore(getFollowUpTime(report))
    ? 'waiting'
    : 'follow_up_due';
}

export function sortOpenReportsFirst(reports: Report[]): Report[] {
  return [...reports].sort(
    (a, b) => Number(isReportOpen(b)) - Number(isReportOpen(a)),
  );
}

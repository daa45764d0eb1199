import {
  getFollowUpTime,
  getReportStatus,
  getWaitingDayCount,
  isAboutForeignRelease,
  REPORT_STEPS,
  type Report,
  type ReportKind,
} from '../model/report';
import type { ReportDestination } from '../model/drafts/reportDestination';
import { formatDay } from './dates';
import { formatDistributorName } from './distributors';
import { formatPlatformSummary, PLATFORM_NAMES } from './platforms';
import { formatCount } from './text';

export const REPORT_KIND_LABELS: Record<ReportKind, string> = {
  missing_release: 'Missing release',
  copy: 'Copy of my music',
  wrong_profile: 'Wrong profile',
  wrong_details: 'Wrong details',
};

export function formatReportTitle(report: Report): string {
  if (isAboutForeignRelease(report)) {
    return report.facts.contentTitle?.trim() || "Someone else's music";
  }
  if (report.releaseIds.length > 1) {
    return `${report.releaseIds.length} releases`;
  }
  return report.releaseTitle ?? 'No release';
}

export function formatReportSummary({ kind, platforms }: Report): string {
  return [REPORT_KIND_LABELS[kind], formatPlatformSummary(platforms)]
    .filter(Boolean)
    .join(' · ');
}

export function formatReportStatus(report: Report): string {
  const dayCount = getWaitingDayCount(report);
  const waitingTime = `waiting ${formatCount(dayCount, 'day')}`;
  switch (getReportStatus(report)) {
    case 'draft':
      return `Draft · step ${report.step} of ${REPORT_STEPS.send}`;
    case 'ready':
      return 'Ready to send';
    case 'waiting':
      return dayCount === 0 ? 'Sent' : `Sent · ${waitingTime}`;
    case 'follow_up_due':
      return `Follow up · ${waitingTime}`;
    case 'fixed':
      return 'Fixed';
    case 'closed':
      return 'Closed';
  }
}

export function formatDestinationName({
  platform,
  distributor,
}: ReportDestination): string {
  return platform
    ? PLATFORM_NAMES[platform]
    : formatDistributorName(distributor, 'your distributor');
}

/** Where a sent report stands and what happens next. */
export function formatReportProgress(report: Report): {
  title: string;
  detail: string;
} {
  const dayCount = getWaitingDayCount(report);
  const problem =
    report.problemState === 'present'
      ? 'Our checks still see the problem.'
      : "Our checks can't tell whether this is fixed, so have a look yourself.";
  switch (getReportStatus(report)) {
    case 'fixed':
      return {
        title: 'The problem has ended.',
        detail: 'Our checks no longer see it, so you can close this report.',
      };
    case 'closed':
      return {
        title: 'You closed this report.',
        detail: 'It stays here for your records.',
      };
    case 'follow_up_due':
      return {
        title: 'Time to follow up.',
        detail: `You sent this ${formatCount(dayCount, 'day')} ago. ${problem}`,
      };
    default:
      return {
        title: dayCount === 0 ? 'Marked as sent.' : 'Waiting for a fix.',
        detail: `${problem} We'll offer a follow-up on ${formatDay(getFollowUpTime(report))}.`,
      };
  }
}

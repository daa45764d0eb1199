import { buildSentReport } from '../test/fixtures/reports';
import { getReportStatus, type Report, type ReportStatus } from './report';

it.each<[Partial<Report>, ReportStatus]>([
  [{ sentAt: '2027-01-01T14:13:00Z' }, 'waiting'],
  [{ sentAt: '2027-01-01T14:12:00Z' }, 'follow_up_due'],
  [
    { sentAt: '2026-12-01T10:00:00Z', followedUpAt: '2027-01-06T10:00:00Z' },
    'waiting',
  ],
  [{ sentAt: '2026-12-01T10:00:00Z', problemState: 'ended' }, 'fixed'],
  [{ state: 'closed', problemState: 'ended' }, 'closed'],
])('a sent report with %j has the status %s', (overrides, expectedStatus) => {
  expect(getReportStatus(buildSentReport(overrides))).toBe(expectedStatus);
});

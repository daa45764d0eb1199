import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useSession } from '../contexts/SessionContext';
import { applyWriteToReports, getWrittenReportId } from '../model/queuedWrite';
import type { Report } from '../model/report';
import { fetchAllPages } from '../services/api/fetchAllPages';
import { queryKeys } from '../services/cache/queryKeys';
import { useIsOnline } from './useIsOnline';

export function useReports(artistId: string): UseQueryResult<Report[]> {
  const { api, writeQueue } = useSession();
  return useQuery({
    queryKey: queryKeys.reports(artistId),
    queryFn: async () => {
      const storedReports = await fetchAllPages(query =>
        api.get('/artists/{id}/reports', { path: { id: artistId }, query }),
      );
      return writeQueue
        .getUnsyncedWrites()
        .reduce(
          (reports, write) => applyWriteToReports(reports, write, artistId),
          storedReports,
        );
    },
  });
}

interface ReportWrites {
  saveReport(report: Report): void;
  deleteReport(reportId: string): void;
}

/** Both writes show at once and reach the server when there is a network. */
export function useReportWrites(): ReportWrites {
  const { writeQueue } = useSession();
  return {
    saveReport: report =>
      writeQueue.enqueue({
        type: 'saveReport',
        report: { ...report, updatedAt: new Date().toISOString() },
      }),
    deleteReport: reportId =>
      writeQueue.enqueue({ type: 'deleteReport', reportId }),
  };
}

export type SyncState = 'synced' | 'syncing' | 'queued' | 'rejected';

/** Whether the server has the report's last save. */
export function useReportSyncState(reportId: string): SyncState {
  const isOnline = useIsOnline();
  const { pendingWrites, rejectedWrites } = useStore(
    useSession().writeQueue.store,
  );
  if (pendingWrites.some(write => getWrittenReportId(write) === reportId)) {
    return isOnline ? 'syncing' : 'queued';
  }
  return rejectedWrites.some(
    ({ write }) => getWrittenReportId(write) === reportId,
  )
    ? 'rejected'
    : 'synced';
}

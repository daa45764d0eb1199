import {
  useQueries,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useSession } from '../contexts/SessionContext';
import { useCurrentArtist, useWorkspace } from '../contexts/WorkspaceContext';
import type { Alert, AlertGroup } from '../model/alert';
import type { Report } from '../model/report';
import type {
  ReportCatalog,
  ReportEvidence,
} from '../model/drafts/reportSources';
import { queryKeys } from '../services/cache/queryKeys';
import { getGroupAlertsQuery } from './useAlerts';
import { useDistributors, usePlatforms } from './useReferenceData';
import { getReleaseQuery, useReleases } from './useReleases';
import { useReports } from './useReports';

interface CatalogResult {
  catalog: ReportCatalog | undefined;
  /** The query that `catalog` waits for, or else that of the reports. */
  query: UseQueryResult;
}

export function useReportCatalog(): CatalogResult {
  // A notification can change the current artist while a report is open.
  const [artist] = useState(useCurrentArtist());
  const { account } = useWorkspace();
  const releases = useReleases(artist.id);
  const reports = useReports(artist.id);
  const distributors = useDistributors();
  const platforms = usePlatforms();

  const query =
    [releases, distributors, platforms].find(({ data }) => !data) ?? reports;
  if (
    !releases.data ||
    !reports.data ||
    !distributors.data ||
    !platforms.data
  ) {
    return { query, catalog: undefined };
  }
  return {
    query,
    catalog: {
      artist,
      accountEmail: account.email,
      releases: releases.data,
      reports: reports.data,
      distributors: distributors.data,
      platforms: platforms.data,
    },
  };
}

/** A cached group of one already holds its alert, so its report can start offline. */
export function useReportAlerts(
  artistId: string,
  groupId = '',
): UseQueryResult<Alert[]> {
  const { api, queryClient } = useSession();
  const group = queryClient.getQueryData<AlertGroup>(
    queryKeys.alertGroup(groupId),
  );
  return useQuery({
    ...getGroupAlertsQuery(api, artistId, groupId),
    enabled: groupId !== '',
    initialData: group?.alertCount === 1 ? [group.firstAlert] : undefined,
    initialDataUpdatedAt: 0,
  });
}

export function useReportEvidence(report: Report): {
  evidence: ReportEvidence;
  isLoading: boolean;
} {
  const { api } = useSession();
  const { data: alerts = [], isLoading } = useReportAlerts(
    report.artistId,
    report.alertGroupId,
  );

  // The alerts of a large group replace a request per release.
  const alertReleaseIds = new Set(alerts.map(alert => alert.releaseId));
  const releaseIds =
    report.releaseIds.length === 1
      ? report.releaseIds
      : report.releaseIds.filter(id => !alertReleaseIds.has(id));
  const detailQueries = useQueries({
    queries: releaseIds.map(id => ({
      ...getReleaseQuery(api, id),
      enabled: !isLoading,
    })),
  });

  return {
    evidence: {
      alerts,
      releaseDetails: detailQueries.flatMap(query => query.data ?? []),
    },
    isLoading: isLoading || detailQueries.some(query => query.isLoading),
  };
}

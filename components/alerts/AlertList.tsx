import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useCachedAlertGroups } from '../../hooks/useAlerts';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { AlertGroup } from '../../model/alert';
import { Footnote } from '../common/Footnote';
import { QueryFallback, QueryStatus } from '../common/QueryFallback';
import { SkeletonRows } from '../common/Skeleton';
import { AlertSections } from './AlertSections';
import { NoAlerts, type NoAlertsProps } from './NoAlerts';

interface AlertListProps extends NoAlertsProps {
  query: UseInfiniteQueryResult<AlertGroup[]>;
}

export function AlertList({
  filter,
  query,
  onSelect,
}: AlertListProps): ReactElement {
  if (!query.data) {
    return <AlertListFallback filter={filter} query={query} />;
  }

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage) {
      return;
    }
    // Cancelling a running refetch would drop the new alert that caused it.
    if (query.isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  const nextPageStatus = (
    <QueryStatus
      query={{ error: query.error, refetch: loadNextPage }}
      subject="more alerts"
      skeleton={<SkeletonRows rowCount={2} />}
    />
  );
  return (
    <AlertSections
      filter={filter}
      groups={query.data}
      ListEmptyComponent={<NoAlerts filter={filter} onSelect={onSelect} />}
      ListFooterComponent={query.hasNextPage ? nextPageStatus : null}
      onEndReached={loadNextPage}
    />
  );
}

/** Offline, other cached lists can supply rows, but they cannot show that there is none. */
function AlertListFallback({
  filter,
  query,
}: Omit<AlertListProps, 'onSelect'>): ReactElement {
  const isOnline = useIsOnline();
  const groups = useCachedAlertGroups(filter);

  if (isOnline || groups.length === 0) {
    return <QueryFallback query={query} subject="your alerts" />;
  }
  return (
    <AlertSections
      filter={filter}
      groups={groups}
      ListHeaderComponent={
        <Footnote text="These alerts are saved on this phone. There may be more." />
      }
    />
  );
}

import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { hasErrorCode } from '../../services/api/ApiError';
import { EmptyState } from './EmptyState';
import { ScrollContent } from './ScrollContent';
import { Skeleton, SkeletonRows } from './Skeleton';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error'> & { refetch(): unknown };
  /** Completes "Couldn't load …", as in "your releases". */
  subject: string;
  /** Skeleton blocks in the shape of the content. */
  skeleton?: ReactNode;
}

/** The body of a screen whose query has no data: its offline, error or loading state. */
export function QueryFallback(props: QueryFallbackProps): ReactElement {
  return (
    <ScrollContent>
      <QueryStatus {...props} />
    </ScrollContent>
  );
}

/** The same states without a scroll view, for one part of a screen. */
export function QueryStatus({
  query,
  subject,
  skeleton = <SkeletonRows />,
}: QueryFallbackProps): ReactElement {
  const isOnline = useIsOnline();
  const errorTitle = `Couldn't load ${subject}`;
  useAnnouncement(query.error ? errorTitle : undefined);

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        iconColor="neutral"
        title="You're offline"
        message={`We'll load ${subject} as soon as you're back online.`}
      />
    );
  }
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <EmptyState
        icon="magnify-remove-outline"
        iconColor="neutral"
        title={errorTitle}
        message="It was removed, or it belongs to another account."
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        iconColor="danger"
        title={errorTitle}
        message={'Nothing was changed.\nTry again in a moment.'}
        action={{ label: 'Try again', icon: 'refresh', onPress: query.refetch }}
      />
    );
  }
  return <Skeleton>{skeleton}</Skeleton>;
}

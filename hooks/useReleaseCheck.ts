import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSession } from '../contexts/SessionContext';
import { isInProgress, type Check } from '../model/check';
import type { PartialReleaseDetail } from '../model/release';
import { getErrorBody } from '../services/api/ApiError';
import type { ApiClient } from '../services/api/client';
import { invalidateChangedQueries } from '../services/cache/invalidation';
import { queryKeys } from '../services/cache/queryKeys';
import { useWrite, type Write } from './useWrite';

/** Polling covers a live update socket that is not connected. */
const POLL_INTERVAL_MS = 2_000;

interface ReleaseCheck {
  /** The check that was in progress while the screen was open. It stays after it has finished. */
  check: Check | undefined;
  startCheck: Write<Check>;
}

export function useReleaseCheck({
  id: releaseId,
  lastUserCheck,
}: PartialReleaseDetail): ReleaseCheck {
  const { api, queryClient } = useSession();
  const [checkId, setCheckId] = useState<string>();
  const runningCheckId =
    lastUserCheck && isInProgress(lastUserCheck) ? lastUserCheck.id : undefined;

  useEffect(() => {
    if (runningCheckId) {
      setCheckId(runningCheckId);
    }
  }, [runningCheckId]);

  const startCheck = useWrite({
    topic: 'check',
    send: () => startOrJoinCheck(api, releaseId),
    findResult: async () => {
      const release = await api.get('/releases/{id}', {
        path: { id: releaseId },
      });
      return release.lastUserCheck?.id === lastUserCheck?.id
        ? undefined
        : release.lastUserCheck;
    },
    onSuccess: check => {
      queryClient.setQueryData(queryKeys.check(check.id), check);
      setCheckId(check.id);
    },
  });

  return { check: useCheckProgress(checkId), startCheck };
}

async function startOrJoinCheck(
  api: ApiClient,
  releaseId: string,
): Promise<Check> {
  try {
    return await api.post('/releases/{id}/checks', { path: { id: releaseId } });
  } catch (error) {
    const body = getErrorBody(error);
    if (body?.code === 'check_running' && body.check) {
      return body.check;
    }
    throw error;
  }
}

/** Polls a check until it has finished, then refetches the data that it can have changed. */
function useCheckProgress(checkId: string | undefined): Check | undefined {
  const { api, queryClient } = useSession();
  const { data: check } = useQuery({
    queryKey: queryKeys.check(checkId ?? ''),
    queryFn: checkId
      ? () => api.get('/checks/{id}', { path: { id: checkId } })
      : skipToken,
    refetchInterval: ({ state: { data } }) =>
      !data || isInProgress(data) ? POLL_INTERVAL_MS : false,
  });
  const checkedArtistId =
    check && !isInProgress(check) ? check.artistId : undefined;

  useEffect(() => {
    if (checkedArtistId) {
      invalidateChangedQueries(queryClient, [
        { topic: 'alerts', artistId: checkedArtistId },
      ]);
    }
  }, [checkedArtistId, queryClient]);

  return check;
}

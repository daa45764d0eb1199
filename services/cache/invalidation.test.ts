import { QueryObserver } from '@tanstack/react-query';
import { invalidateChangedQueries } from './invalidation';
import { createQueryClient } from './queryClient';
import { queryKeys } from './queryKeys';

it('replaces a first fetch that started before the change', async () => {
  const queryClient = createQueryClient();
  const queryKey = queryKeys.overview('artist-1');
  const queryFn = jest
    .fn()
    .mockResolvedValueOnce('before the takedown')
    .mockResolvedValue('after the takedown');
  new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(jest.fn());

  await invalidateChangedQueries(queryClient, [{ topic: 'alerts' }]);
  await jest.advanceTimersByTimeAsync(0);

  expect(queryClient.getQueryData(queryKey)).toBe('after the takedown');
});

it('keeps an inactive query stale when its fetch started before the change', async () => {
  const queryClient = createQueryClient();
  const queryKey = queryKeys.overview('artist-1');
  const queryFn = async () => 'before the takedown';
  queryClient.setQueryData(queryKey, 'cached', { updatedAt: 1 });
  const unsubscribe = new QueryObserver(queryClient, {
    queryKey,
    queryFn,
  }).subscribe(jest.fn());
  unsubscribe();

  await invalidateChangedQueries(queryClient, [{ topic: 'alerts' }]);
  await jest.advanceTimersByTimeAsync(0);

  expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
});

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '../contexts/SessionContext';
import type { Distributor } from '../model/distributor';
import type { PlatformInfo } from '../model/platform';
import { queryKeys } from '../services/cache/queryKeys';

export function useDistributors(): UseQueryResult<Distributor[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.distributors(),
    queryFn: async () => (await api.get('/distributors')).items,
  });
}

export function useDistributor(
  distributorId: string | undefined,
): Distributor | undefined {
  return useDistributors().data?.find(({ id }) => id === distributorId);
}

export function usePlatforms(): UseQueryResult<PlatformInfo[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.platforms(),
    queryFn: async () => (await api.get('/platforms')).items,
  });
}

import moment from 'moment';
import type { Move } from '../../../model/move';
import type { ApiClient } from '../../../services/api/client';
import type { SeedRelease } from './devConsole';

export function createMove(
  api: ApiClient,
  release: SeedRelease,
): Promise<Move> {
  return api.post('/moves', {
    body: {
      releaseId: release.id,
      reason: 'distributor_switch',
      newDistributorId: 'cdbaby',
      expectedDate: moment().add(14, 'days').format('YYYY-MM-DD'),
    },
  });
}

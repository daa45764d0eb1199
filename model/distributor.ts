import type { Schemas } from './schemas';

export type Distributor = Schemas['Distributor'];

const UNLISTED_DISTRIBUTOR_ID = 'other';

/** False for "Other", which stands for any distributor that is not in the list. */
export function isListedDistributor(distributorId: string): boolean {
  return distributorId !== UNLISTED_DISTRIBUTOR_ID;
}

import { isListedDistributor, type Distributor } from '../model/distributor';

/** Returns `fallback` for "Other", which is not a name that a sentence can use. */
export function formatDistributorName(
  distributor: Distributor | undefined,
  fallback: string,
): string {
  return distributor && isListedDistributor(distributor.id)
    ? distributor.name
    : fallback;
}

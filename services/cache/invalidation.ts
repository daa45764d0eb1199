import type { Query, QueryClient } from '@tanstack/react-query';
import type { Schemas } from '../../model/schemas';
import type { ResourceName } from './queryKeys';

/** Data that changed on the server, as a live update or a write of the app names it. */
export type DataChange = Schemas['Event'];
export type Topic = DataChange['topic'];

const MONITORING_RESOURCES: ResourceName[] = [
  'workspace',
  'overview',
  'releases',
  'release',
  'listingHistory',
  'alertGroups',
  'alertGroup',
  'groupAlerts',
  'reports',
  'moves',
  'move',
];

const RESOURCES_BY_TOPIC: Partial<Record<Topic, ResourceName[]>> = {
  check: ['check', ...MONITORING_RESOURCES],
  alerts: MONITORING_RESOURCES,
  moves: MONITORING_RESOURCES,
  workspace: ['passkeys', ...MONITORING_RESOURCES],
  prefs: ['workspace'],
  reports: ['workspace', 'reports'],
};

/** Marks the affected queries as stale, and resolves when those on screen are fetched again. */
export function invalidateChangedQueries(
  queryClient: QueryClient,
  changes: DataChange[],
): Promise<void> {
  return invalidateMatchingQueries(queryClient, query =>
    changes.some(change => isAffected(query, change)),
  );
}

export function invalidateMatchingQueries(
  queryClient: QueryClient,
  predicate: (query: Query) => boolean,
): Promise<void> {
  // A response in flight can predate the change. `invalidateQueries` restarts neither
  // a first fetch nor the fetch of a query that is no longer on screen.
  queryClient.cancelQueries({
    predicate: query =>
      (query.state.data === undefined || !query.isActive()) && predicate(query),
  });
  return queryClient.invalidateQueries({ predicate });
}

function isAffected(query: Query, change: DataChange): boolean {
  const [resource, parameters] = query.queryKey;
  const isOtherArtist =
    change.artistId !== undefined &&
    parameters?.artistId !== undefined &&
    parameters.artistId !== change.artistId;
  return (
    !isOtherArtist &&
    (RESOURCES_BY_TOPIC[change.topic] ?? []).includes(resource)
  );
}

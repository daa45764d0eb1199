import type { AlertFilter } from '../../model/alert';
import type { PlatformCode } from '../../model/platform';

/** A key is a resource name and its parameters. Keys are also stored with the offline cache. */
export const queryKeys = {
  workspace: () => ['workspace', {}] as const,
  overview: (artistId: string) => ['overview', { artistId }] as const,
  releases: (artistId: string) => ['releases', { artistId }] as const,
  release: (releaseId: string) => ['release', { releaseId }] as const,
  listingHistory: (releaseId: string, platform: PlatformCode) =>
    ['listingHistory', { releaseId, platform }] as const,
  check: (checkId: string) => ['check', { checkId }] as const,
  alertGroups: (filter: AlertFilter) => ['alertGroups', filter] as const,
  alertGroup: (groupId: string) => ['alertGroup', { groupId }] as const,
  groupAlerts: (artistId: string, groupId: string) =>
    ['groupAlerts', { artistId, groupId }] as const,
  reports: (artistId: string) => ['reports', { artistId }] as const,
  moves: (artistId: string) => ['moves', { artistId }] as const,
  move: (moveId: string) => ['move', { moveId }] as const,
  passkeys: () => ['passkeys', {}] as const,
  pushPermission: () => ['pushPermission', {}] as const,
  distributors: () => ['distributors', {}] as const,
  platforms: () => ['platforms', {}] as const,
};

export type ResourceName = keyof typeof queryKeys;

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [
      ResourceName,
      Readonly<Record<string, string | undefined>>?,
    ];
  }
}

import type { Alert } from '../alert';
import type { Artist } from '../artist';
import type { Distributor } from '../distributor';
import type { PlatformCode, PlatformInfo } from '../platform';
import type { Listing, Release, ReleaseDetail } from '../release';
import type { Report, ReportScope } from '../report';

/** The data that every report needs. All of it is in the offline cache. */
export interface ReportCatalog {
  accountEmail: string;
  artist: Artist;
  releases: Release[];
  reports: Report[];
  distributors: Distributor[];
  platforms: PlatformInfo[];
}

/** What checks recorded about one report's subject. Offline, either list can be empty. */
export interface ReportEvidence {
  alerts: Alert[];
  releaseDetails: ReleaseDetail[];
}

export type ReportSources = ReportCatalog & ReportEvidence;

export function listReportedReleases(
  { releaseIds }: ReportScope,
  { releases }: ReportCatalog,
): Release[] {
  const releasesById = new Map(releases.map(release => [release.id, release]));
  return releaseIds.flatMap(releaseId => releasesById.get(releaseId) ?? []);
}

/** `releaseId` is undefined for another artist's release. */
export function findAlert(
  { alerts }: ReportEvidence,
  releaseId: string | undefined,
  platform: PlatformCode,
): Alert | undefined {
  return alerts.find(
    alert =>
      alert.releaseId === releaseId &&
      alert.platform === platform &&
      !alert.causeEndedAt,
  );
}

export function findListing(
  { releaseDetails }: ReportEvidence,
  releaseId: string,
  platform: PlatformCode,
): Listing | undefined {
  return releaseDetails
    .find(release => release.id === releaseId)
    ?.listings.find(listing => listing.platform === platform);
}

export function listReleaseUrls(
  evidence: ReportEvidence,
  releaseId: string,
  platforms: PlatformCode[],
): string[] {
  return platforms.flatMap(
    platform =>
      findAlert(evidence, releaseId, platform)?.evidence.url ??
      findListing(evidence, releaseId, platform)?.url ??
      [],
  );
}

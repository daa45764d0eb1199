import type { Distributor } from '../distributor';
import type { PlatformCode } from '../platform';
import type { ReportDelivery, ReportScope } from '../report';
import { listReportedReleases, type ReportCatalog } from './reportSources';

/** Who receives a report. With neither `platform` nor `distributor`, the distributor is unknown. */
export interface ReportDestination {
  platform?: PlatformCode;
  distributor?: Distributor;
  email?: string;
  formUrl?: string;
}

export function getDestination(
  scope: ReportScope,
  catalog: ReportCatalog,
): ReportDestination {
  return (
    findPlatformDestination(scope, catalog) ??
    getDistributorDestination(scope, catalog)
  );
}

export function isForDistributor(
  scope: ReportScope,
  catalog: ReportCatalog,
): boolean {
  return findPlatformDestination(scope, catalog) === undefined;
}

/** Without a published address the recipient stays empty. */
export function getDefaultDelivery({
  email,
  formUrl,
}: ReportDestination): ReportDelivery {
  return {
    deliveryMethod: !email && formUrl ? 'form' : 'email',
    recipient: email ?? '',
  };
}

export function hasSeveralDistributors(
  scope: ReportScope,
  catalog: ReportCatalog,
): boolean {
  return new Set(listDistributorIds(scope, catalog)).size > 1;
}

function findPlatformDestination(
  { kind, platforms }: ReportScope,
  catalog: ReportCatalog,
): ReportDestination | undefined {
  const platform = catalog.platforms.find(({ code }) => code === platforms[0]);
  if (!platform || platforms.length > 1) {
    return undefined;
  }
  const { email, url } =
    kind === 'copy' ? platform.copyrightChannel : platform.wrongProfileChannel;
  const acceptsReport =
    kind === 'copy' || (kind === 'wrong_profile' && Boolean(email ?? url));
  return acceptsReport
    ? { platform: platform.code, email, formUrl: url }
    : undefined;
}

function getDistributorDestination(
  scope: ReportScope,
  catalog: ReportCatalog,
): ReportDestination {
  const [distributorId = catalog.artist.distributorId] = listDistributorIds(
    scope,
    catalog,
  );
  const distributor = catalog.distributors.find(
    ({ id }) => id === distributorId,
  );
  return {
    distributor,
    email: distributor?.supportEmail,
    formUrl: distributor?.supportUrl,
  };
}

function listDistributorIds(
  scope: ReportScope,
  catalog: ReportCatalog,
): (string | undefined)[] {
  return listReportedReleases(scope, catalog).map(
    release => release.distributorId ?? catalog.artist.distributorId,
  );
}

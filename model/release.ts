import type { PlatformCode } from './platform';
import type { Schemas } from './schemas';

export type Release = Schemas['Release'];
export type ReleaseDetail = Schemas['ReleaseDetail'];
export type ReleaseType = Schemas['ReleaseType'];
export type Recording = Schemas['Recording'];
export type Track = Schemas['Track'];
export type Listing = Schemas['Listing'];
export type ListingEvent = Schemas['ListingEvent'];
export type ListingState = Schemas['ListingState'];
export type ListingSummary = Schemas['ListingSummary'];

/** A listing of which only the summary may be loaded. */
export type PartialListing = ListingSummary & Partial<Listing>;

/** A release's detail, or as much of it as its list item holds. */
export interface PartialReleaseDetail extends Omit<ReleaseDetail, 'listings'> {
  listings: PartialListing[];
}

export type ReleaseOrder = 'date' | 'title' | 'status';

const LISTING_STATE_RANKS: Record<ListingState, number> = {
  missing: 0,
  changed: 1,
  unknown: 2,
  live: 3,
  upcoming: 3,
  not_delivered: 4,
};

const titleCollator = new Intl.Collator(undefined, { numeric: true });

export function listPlatforms(
  { coverage }: Release,
  predicate: (listing: ListingSummary) => boolean,
): PlatformCode[] {
  return coverage.filter(predicate).map(({ platform }) => platform);
}

export function hasUnplayableTracks(listing: ListingSummary): boolean {
  return listing.unplayableTrackCount !== undefined;
}

export function isMissingSomewhere(release: Release): boolean {
  return release.coverage.some(({ state }) => state === 'missing');
}

/** Whether the release or one of its tracks cannot be played on some platform. */
export function isPartlyUnavailable(release: Release): boolean {
  return (
    isMissingSomewhere(release) || release.coverage.some(hasUnplayableTracks)
  );
}

export function isAwaitingFirstCheck({ coverage }: Release): boolean {
  return coverage.every(
    ({ unknownReason }) => unknownReason === 'not_checked_yet',
  );
}

/** Whether the listing is live only by an earlier result, because its last lookup was inconclusive. */
export function isLiveUnconfirmed(listing: ListingSummary): boolean {
  return listing.state === 'live' && listing.unknownReason !== undefined;
}

export function canMarkNotDelivered(listing: PartialListing): boolean {
  return listing.hasBeenLive === false && listing.state !== 'not_delivered';
}

function getListingRank(listing: ListingSummary): number {
  if (hasUnplayableTracks(listing)) {
    return LISTING_STATE_RANKS.missing;
  }
  if (isLiveUnconfirmed(listing)) {
    return LISTING_STATE_RANKS.unknown;
  }
  return LISTING_STATE_RANKS[listing.state];
}

function getReleaseRank({ coverage }: Release): number {
  return Math.min(...coverage.map(getListingRank));
}

export function sortListingsByProblem(
  listings: readonly PartialListing[],
): PartialListing[] {
  return [...listings].sort((a, b) => getListingRank(a) - getListingRank(b));
}

/** @param releases Newest first, as the server lists them. */
export function sortReleases(
  releases: readonly Release[],
  order: ReleaseOrder,
): readonly Release[] {
  switch (order) {
    case 'date':
      return releases;
    case 'title':
      return [...releases].sort((a, b) =>
        titleCollator.compare(a.title, b.title),
      );
    case 'status':
      return [...releases].sort(
        (a, b) => getReleaseRank(a) - getReleaseRank(b),
      );
  }
}

export function expandListItem(release: Release): PartialReleaseDetail {
  return {
    ...release,
    listings: release.coverage,
    tracks: release.recordings.map((recording, index) => ({
      ...recording,
      id: String(index),
      position: index + 1,
      unplayableOn: [],
    })),
  };
}

export function hasSameCoverage(a: Release, b: Release): boolean {
  return JSON.stringify(a.coverage) === JSON.stringify(b.coverage);
}

import type { PartialListing } from '../model/release';
import { formatDayAndTime, formatTime } from './dates';
import { formatCountry } from './markets';
import { UNKNOWN_REASON_LABELS } from './platforms';
import { formatCount } from './text';

/** The facts that explain a listing's state, one per line. */
export function formatListingNotes(
  listing: PartialListing,
  market: string,
): string[] {
  if (listing.state === 'not_delivered') {
    return ['Marked by you'];
  }
  const { unplayableTrackCount, isBlockedInMarket, matchedBy } = listing;
  return [
    formatLastSeenTime(listing),
    isBlockedInMarket && `Blocked in ${formatCountry(market)}`,
    unplayableTrackCount &&
      `${formatCount(unplayableTrackCount, 'track')} won't play`,
    formatUnknownReason(listing),
    matchedBy === 'title' && 'Matched by title',
  ].filter(note => typeof note === 'string');
}

function formatUnknownReason({
  state,
  unknownReason,
  recheckAt,
}: PartialListing): string | undefined {
  if (!unknownReason) {
    return undefined;
  }
  if (unknownReason === 'confirming' && recheckAt) {
    return `Not found once; checking again at ${formatTime(recheckAt)}`;
  }
  const reason = UNKNOWN_REASON_LABELS[unknownReason];
  return state === 'unknown' ? reason : `Couldn't check. ${reason}`;
}

function formatLastSeenTime({
  state,
  unknownReason,
  lastSeenAt,
  hasBeenLive,
}: PartialListing): string | undefined {
  if (lastSeenAt) {
    const isCurrent = state !== 'missing' && !unknownReason;
    return `${isCurrent ? 'Seen' : 'Last seen'} ${formatDayAndTime(lastSeenAt)}`;
  }
  return state === 'missing' && hasBeenLive === false
    ? 'Never seen here'
    : undefined;
}

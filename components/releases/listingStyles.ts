import {
  hasUnplayableTracks,
  isLiveUnconfirmed,
  type ListingState,
  type ListingSummary,
} from '../../model/release';
import type { ColorName } from '../../theme/palettes';
import type { StateLabelProps } from '../common/StateLabel';

interface ListingStyle {
  state: StateLabelProps;
  segmentColor: ColorName;
}

const STYLES_BY_STATE: Record<ListingState, ListingStyle> = {
  live: {
    state: { label: 'Live', icon: 'check-circle', color: 'success' },
    segmentColor: 'successMuted',
  },
  missing: {
    state: { label: 'Missing', icon: 'close-circle', color: 'danger' },
    segmentColor: 'danger',
  },
  changed: {
    state: { label: 'Changed', icon: 'pencil-circle', color: 'warning' },
    segmentColor: 'warningFill',
  },
  unknown: {
    state: { label: 'Unknown', icon: 'help-circle', color: 'neutral' },
    segmentColor: 'border',
  },
  upcoming: {
    state: { label: 'Upcoming', icon: 'clock-outline', color: 'link' },
    segmentColor: 'border',
  },
  not_delivered: {
    state: { label: 'Not delivered', icon: 'minus-circle', color: 'neutral' },
    segmentColor: 'border',
  },
};

const PARTLY_LIVE_STYLE: ListingStyle = {
  state: { label: 'Partly live', icon: 'alert-circle', color: 'danger' },
  segmentColor: 'danger',
};

const UNCONFIRMED_LIVE_STYLE: ListingStyle = {
  state: { label: 'Live', icon: 'history', color: 'neutral' },
  segmentColor: 'neutral',
};

export function getListingStyle(listing: ListingSummary): ListingStyle {
  if (hasUnplayableTracks(listing) && listing.state !== 'unknown') {
    return PARTLY_LIVE_STYLE;
  }
  return isLiveUnconfirmed(listing)
    ? UNCONFIRMED_LIVE_STYLE
    : STYLES_BY_STATE[listing.state];
}

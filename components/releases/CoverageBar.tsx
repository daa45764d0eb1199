import type { ReactElement } from 'react';
import type { Release } from '../../model/release';
import { SegmentBar } from '../common/SegmentBar';
import { getListingStyle } from './listingStyles';

/** One segment for each of the M platforms in "live on N of M". */
export function CoverageBar({ release }: { release: Release }): ReactElement {
  const colors = release.coverage
    .filter(({ state }) => state !== 'not_delivered')
    .map(listing => getListingStyle(listing).segmentColor);
  return <SegmentBar colors={colors} />;
}

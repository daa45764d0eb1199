import type { ReactElement } from 'react';
import { STATUS_COLORS } from '../../formatters/artistStatus';
import { isStatusUnconfirmed, type Artist } from '../../model/artist';
import { StatusDot } from '../common/StatusDot';

export function ArtistStatusDot({ artist }: { artist: Artist }): ReactElement {
  return (
    <StatusDot
      $color={STATUS_COLORS[artist.status]}
      $isHollow={isStatusUnconfirmed(artist)}
    />
  );
}

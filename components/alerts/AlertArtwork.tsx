import type { ReactElement } from 'react';
import type { AlertKind } from '../../model/alert';
import { Tile } from '../../theme/layout';
import { CoverArt } from '../common/CoverArt';
import { Icon } from '../common/Icon';

interface AlertArtworkProps {
  kind: AlertKind;
  coverUrl: string | undefined;
  size: number;
}

/** The release's cover, or an icon for a release that is not the artist's. */
export function AlertArtwork({
  kind,
  coverUrl,
  size,
}: AlertArtworkProps): ReactElement {
  if (kind === 'foreign_release') {
    return (
      <Tile $size={size}>
        <Icon name="account-question-outline" color="warning" size={size / 2} />
      </Tile>
    );
  }
  return <CoverArt coverUrl={coverUrl} size={size} />;
}

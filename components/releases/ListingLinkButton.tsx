import type { ReactElement } from 'react';
import { PLATFORM_NAMES } from '../../formatters/platforms';
import { useOpenMusicLink } from '../../hooks/useOpenMusicLink';
import type { PartialListing } from '../../model/release';
import { IconButton } from '../common/IconButton';

/** Opens the listing's public page, if it has one. */
export function ListingLinkButton({
  listing: { platform, url },
}: {
  listing: PartialListing;
}): ReactElement | null {
  const openMusicLink = useOpenMusicLink();
  return url ? (
    <IconButton
      icon="open-in-new"
      label={`Open on ${PLATFORM_NAMES[platform]}`}
      color="textSecondary"
      size={20}
      onPress={() => openMusicLink(url)}
    />
  ) : null;
}

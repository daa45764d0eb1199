import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useServices } from '../../contexts/RuntimeContext';
import { Tile } from '../../theme/layout';
import { Icon } from './Icon';

interface CoverArtProps {
  /** A path relative to the API address. */
  coverUrl: string | undefined;
  size: number;
}

/** The icon shows until the image has loaded, and when there is none. */
export function CoverArt({ coverUrl, size }: CoverArtProps): ReactElement {
  const { apiUrl } = useServices();
  return (
    <Tile $size={size} aria-hidden>
      <Icon name="album" color="neutral" size={size / 2} />
      {coverUrl ? (
        <Image
          key={coverUrl}
          source={{ uri: apiUrl + coverUrl }}
          style={StyleSheet.absoluteFill}
          accessibilityIgnoresInvertColors
        />
      ) : null}
    </Tile>
  );
}

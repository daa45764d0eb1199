import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { PlatformCode } from '../../model/platform';
import { Tile } from '../../theme/layout';
import { BRAND_COLORS } from '../../theme/palettes';
import { PLATFORM_MARK_PATHS } from '../../theme/platformMarkPaths';

export const PLATFORM_TILE_SIZE = 36;

interface PlatformMarkProps {
  platform: PlatformCode;
  size?: number;
}

export function PlatformMark({
  platform,
  size = 20,
}: PlatformMarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={PLATFORM_MARK_PATHS[platform]}
        fill={BRAND_COLORS[platform] ?? colors.textPrimary}
      />
    </Svg>
  );
}

/** The mark on a tile, for the start of a row. */
export function PlatformTile({
  platform,
}: {
  platform: PlatformCode;
}): ReactElement {
  return (
    <Tile $size={PLATFORM_TILE_SIZE}>
      <PlatformMark platform={platform} />
    </Tile>
  );
}

import styled from 'styled-components/native';
import { BidirectionalText } from './BidirectionalText';
import { MAX_HEADER_FONT_SCALE } from './metrics';
import type { ColorName } from './palettes';

export const BODY_LINE_HEIGHT = 22;
export const CAPTION_LINE_HEIGHT = 19;

interface TextOptions {
  $color?: ColorName;
  $isCentered?: boolean;
}

// Without an explicit alignment, a right-to-left title moves to the far edge of its row.
export const Body = styled(BidirectionalText)<TextOptions>`
  color: ${({ theme, $color = 'textPrimary' }) => theme.colors[$color]};
  text-align: ${({ $isCentered }) => ($isCentered ? 'center' : 'left')};
  font-size: 16px;
  line-height: ${BODY_LINE_HEIGHT}px;
  font-variant: tabular-nums;
  flex-shrink: 1;
`;

export const BodyStrong = styled(Body)`
  font-weight: 500;
`;

export const Heading = styled(Body).attrs({
  role: 'heading',
  maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE,
})`
  font-size: 30px;
  line-height: 36px;
  font-weight: 300;
`;

export const Title = styled(Body)`
  font-size: 20px;
  line-height: 26px;
  font-weight: 500;
`;

export const RowTitle = styled(Body)`
  font-size: 17px;
  font-weight: 500;
`;

export const Caption = styled(Body)`
  color: ${({ theme, $color = 'textSecondary' }) => theme.colors[$color]};
  font-size: 14px;
  line-height: ${CAPTION_LINE_HEIGHT}px;
`;

export const CaptionStrong = styled(Caption)`
  font-weight: 500;
`;

export const SectionLabel = styled(CaptionStrong).attrs({ role: 'heading' })`
  font-size: 12px;
  line-height: 16px;
  letter-spacing: 1px;
  text-transform: uppercase;
`;
